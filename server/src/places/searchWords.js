import { LOCALES } from "@portolan/rules/accounts.js";
import { listCountrySpellings } from "@portolan/rules/countries/names.js";
import { toSearchWords } from "@portolan/rules/searchText.js";
import { getTypeName } from "./getTypeName.js";

// PostgreSQL refuses a lexeme over 2 kB.
const MAX_WORD_LENGTH = 60;
const MAX_QUERY_WORD_COUNT = 16;

// Plurals, since a singular matches as their prefix.
const SYNONYMS_BY_TYPE = {
  embassy: "embassy embassies ambassades",
  hospital: "hospitals hôpitaux",
  airport: "airports aéroports",
  police: "commissariats",
};

// "Ambassade de France" must find "Embassy of France".
const CONNECTIVES = new Set("a au aux d de des du l la le of the".split(" "));

const truncateWord = (word) => word.slice(0, MAX_WORD_LENGTH).toWellFormed();

const listDistinctWords = (text) => [
  ...new Set(toSearchWords(text).map(truncateWord)),
];

/** The space-separated words by which `place` is found. */
export function getIndexedWords(place) {
  const { representedCountry } = place;
  const texts = [
    place.name,
    place.nameEn,
    place.nameFr,
    place.keywords,
    place.address,
    place.airportCode,
    SYNONYMS_BY_TYPE[place.type],
    ...LOCALES.map((locale) => getTypeName(place, locale)),
    ...(representedCountry ? listCountrySpellings(representedCountry) : []),
  ];
  return listDistinctWords(texts.join(" ")).join(" ");
}

/** @returns {string|null} a tsquery on word starts; null when `text` has no word */
export function toPrefixQuery(text) {
  const words = listDistinctWords(text);
  const keywords = words.filter((word) => !CONNECTIVES.has(word));
  return (
    (keywords.length > 0 ? keywords : words)
      .slice(0, MAX_QUERY_WORD_COUNT)
      // A word holds only letters and digits, so quoting it needs no escape.
      .map((word) => `'${word}':*`)
      .join(" & ") || null
  );
}
