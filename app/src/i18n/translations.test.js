import { en } from "./en";
import { fr } from "./fr";

/** Flattens a translation tree to `[dotted key, text]` entries. */
function listEntries(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

/** Maps each dotted key to the sorted names of its placeholders. */
function getPlaceholdersByKey(translations) {
  const entries = listEntries(translations).map(([key, text]) => {
    const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
    return [key, [...new Set(names)].sort()];
  });
  return Object.fromEntries(entries);
}

const findMatchingEntries = (translations, pattern) =>
  listEntries(translations).filter(([, text]) => pattern.test(text));

test("French and English have the same keys and placeholders", () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

test.each([
  ["typographic apostrophes and quotation marks", /['"“”]/],
  ["U+00A0 before ? ! : ; and a percent sign", /(?<!\u00a0)[?!:;%](\s|$)/],
  ["U+00A0 inside guillemets", /«(?!\u00a0)|(?<!\u00a0)»/],
])("French has %s", (_rule, violationPattern) => {
  expect(findMatchingEntries(fr, violationPattern)).toEqual([]);
});

test("both languages have U+00A0 between a number and its unit", () => {
  const violationPattern =
    /(\d|\}\}) (s|min|h|m|km|MB|Mo|(minute|hour|heure|day|jour)s?)(?![\p{L}’])/u;
  expect(findMatchingEntries({ en, fr }, violationPattern)).toEqual([]);
});
