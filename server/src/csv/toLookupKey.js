/** Reduces a header or an enumerated value to lower-case letters and digits, without accents. */
export const toLookupKey = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
