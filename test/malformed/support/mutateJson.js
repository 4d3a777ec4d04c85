const PLACEHOLDER = "<replaced value>";

const isContainer = (value) => typeof value === "object" && value !== null;

/** Lists the key path of `value` itself and of everything nested in it. */
export function listKeyPaths(value) {
  const entries = isContainer(value) ? Object.entries(value) : [];
  return [
    [],
    ...entries.flatMap(([key, child]) =>
      listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
    ),
  ];
}

function replaceValue(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceValue(copy[key], remainingKeys, replacement);
  return copy;
}

/**
 * Serialises `value` with the source text `json` at `keyPath`.
 * @param {string|null} json null omits the key
 */
export function mutateJson(value, keyPath, json) {
  const replacement = json === null ? undefined : PLACEHOLDER;
  const text = JSON.stringify(replaceValue(value, keyPath, replacement)) ?? "";
  return text.replace(`"${PLACEHOLDER}"`, () => json);
}
