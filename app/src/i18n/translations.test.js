import { en } from "./en";
import { fr } from "./fr";

/** Maps each dotted key to the sorted names of its placeholders. */
function listPlaceholders(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) => {
    if (typeof value !== "string")
      return listPlaceholders(value, `${prefix}${key}.`);
    const names = [...value.matchAll(/{{(\w+)/g)].map((match) => match[1]);
    return [[prefix + key, [...new Set(names)].sort()]];
  });
}

test("French and English have the same keys and placeholders", () => {
  expect(Object.fromEntries(listPlaceholders(fr))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});
