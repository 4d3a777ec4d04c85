import { toSearchWords } from "@portolan/rules/searchText.js";

/** Reduces a header or an enumerated value to lower-case letters and digits, without accents. */
export const toLookupKey = (text) => toSearchWords(text).join("");
