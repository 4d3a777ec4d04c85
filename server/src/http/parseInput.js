import { ApiError } from "./ApiError.js";

/** Parses `input` with a zod schema, or throws 400 with a message per field path. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const fields = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join(".") || "body"] ??= issue.message;
  }
  const message = Object.entries(fields)
    .map(([path, problem]) => `${path}: ${problem}`)
    .join("; ");
  throw new ApiError("invalid", message, { fields });
}
