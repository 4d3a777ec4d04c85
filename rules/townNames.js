import { matchesSearch, normalizeSearchText } from "./searchText.js";
import { TRANSLATED_TOWNS } from "./translatedTowns.js";

export const getTownKey = ({ country, name }) => `${country} ${name}`;

const TRANSLATIONS_BY_TOWN_KEY = new Map(
  TRANSLATED_TOWNS.map((town) => [getTownKey(town), town]),
);

/** @param {{country: string, name: string}} town `name` is the GeoNames name */
export const getTownName = (town, locale) =>
  TRANSLATIONS_BY_TOWN_KEY.get(getTownKey(town))?.[locale] ?? town.name;

/** The town's GeoNames name, then its English and French names where they differ. */
function listTownNames(town) {
  const translations = TRANSLATIONS_BY_TOWN_KEY.get(getTownKey(town));
  return [town.name, translations?.en, translations?.fr].filter(Boolean);
}

/** Whether `text` is one of the town's names, ignoring case and accents. */
export const isTownNamed = (town, text) =>
  listTownNames(town)
    .map(normalizeSearchText)
    .includes(normalizeSearchText(text));

export const matchesTownSearch = (town, query) =>
  listTownNames(town).some((name) => matchesSearch(name, query));

export const listTranslatedTowns = (country) =>
  TRANSLATED_TOWNS.filter((town) => town.country === country);
