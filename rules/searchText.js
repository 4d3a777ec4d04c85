// Letters that Unicode does not decompose into a base letter and a mark.
const REPLACEMENT_BY_LETTER = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ς: "σ",
};
const REPLACED_LETTER = new RegExp(
  `[${Object.keys(REPLACEMENT_BY_LETTER).join("")}]`,
  "g",
);
const CJK_IDEOGRAPH = /[\u3400-\u9fff]/g;

/**
 * Splits `text` into lower-case words without accents or punctuation. Each CJK
 * ideograph is a word, since Chinese and Japanese are written without spaces.
 * @returns {string[]}
 */
export const toSearchWords = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(REPLACED_LETTER, (letter) => REPLACEMENT_BY_LETTER[letter])
    .replace(CJK_IDEOGRAPH, " $& ")
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** "Côte d’Ivoire" becomes "cote d ivoire". Use it to compare, sort or index text. */
export const normalizeSearchText = (text) => toSearchWords(text).join(" ");

/** True when every word of `query` starts a word of `text`. A blank query matches. */
export function matchesSearch(text, query) {
  const textWords = toSearchWords(text);
  return toSearchWords(query).every((queryWord) =>
    textWords.some((word) => word.startsWith(queryWord)),
  );
}
