import { isDeepStrictEqual } from "node:util";

/**
 * Names what a save did to a record; `before` is null when it did not exist.
 * @returns {"added"|"updated"|null} null when at most `updatedAt` differs
 */
export function getChangeType(before, after) {
  if (!before) return "added";
  const { updatedAt } = after;
  return isDeepStrictEqual({ ...before, updatedAt }, after) ? null : "updated";
}
