import { matchesSearch, normalizeSearchText } from "../searchText.js";
import { NAMES_BY_COUNTRY } from "./generated/names.js";

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".codePointAt(0);

/** Every name, alias and code of a country, in both languages. */
export const listCountrySpellings = (code) => {
  const { en, fr, aliases } = NAMES_BY_COUNTRY[code];
  return [en, fr, code, ...aliases];
};

/** @param {"en"|"fr"} locale */
export const getCountryName = (code, locale) => NAMES_BY_COUNTRY[code][locale];

/** The flag as an emoji. */
export const getCountryFlag = (code) =>
  String.fromCodePoint(
    ...[...code].map(
      (letter) => letter.codePointAt(0) + REGIONAL_INDICATOR_OFFSET,
    ),
  );

/**
 * Codes of the countries whose name, in either language, matches `query`. Names
 * that start with it in `locale` come first, then the rest, each alphabetically.
 */
export function searchCountries(query, locale) {
  const prefix = normalizeSearchText(query);
  return Object.keys(NAMES_BY_COUNTRY)
    .filter((code) =>
      matchesSearch(listCountrySpellings(code).join(" "), query),
    )
    .map((code) => {
      const name = normalizeSearchText(getCountryName(code, locale));
      return { code, sortKey: `${name.startsWith(prefix) ? 0 : 1}${name}` };
    })
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ code }) => code);
}

let countryBySpelling;

/**
 * Reads a French or English name, or an alpha-2 or alpha-3 code, in any case.
 * @returns {string|null} the alpha-2 code
 */
export function findCountryByName(text) {
  countryBySpelling ??= new Map(
    Object.keys(NAMES_BY_COUNTRY).flatMap((code) =>
      listCountrySpellings(code).map((name) => [
        normalizeSearchText(name),
        code,
      ]),
    ),
  );
  return countryBySpelling.get(normalizeSearchText(text)) ?? null;
}
