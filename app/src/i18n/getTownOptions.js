const STARTS_WITH_VOWEL = /^[AEIOU]/;
const LEADING_ARTICLE = /^(Les?) (.+)/;

/**
 * The `t` options for a text in which French puts "de" before a town: it is elided
 * before a vowel (d’Alger) and contracted with an article (du Caire).
 */
export function getTownOptions(name) {
  const [, article, nameWithoutArticle] = LEADING_ARTICLE.exec(name) ?? [];
  if (article) {
    return { town: nameWithoutArticle, context: article.toLowerCase() };
  }
  const startsWithVowel = STARTS_WITH_VOWEL.test(name.normalize("NFD"));
  return { town: name, context: startsWithVowel ? "vowel" : undefined };
}
