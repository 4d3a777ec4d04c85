/**
 * Parses a command's `input` with a zod schema, or throws a line for each invalid option.
 * @param {Record<string, string>} [optionByField] for a field path that is not typed as `--path`
 */
export function parseOptions(schema, input, optionByField = {}) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const field = path.join(".");
    return `${optionByField[field] ?? `--${field}`}: ${message}`;
  });
  throw new Error(lines.join("\n"));
}
