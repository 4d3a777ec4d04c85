import { idSchema, timestampSchema } from "@portolan/rules/fields.js";
import * as z from "zod";

export const PAGE_SIZE = 50;

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, "base64url").toString());
  } catch {
    return null;
  }
}

/**
 * Schema of an optional keyset cursor; it parses to the sort key of the last row seen.
 * @param {z.ZodType[]} keySchemas one schema per sort column
 */
export const createCursorSchema = (keySchemas) =>
  z
    .string()
    .transform((cursor) => (cursor ? decodeCursor(cursor) : undefined))
    .pipe(
      z
        .tuple(keySchemas, "Must be the `next` value of a previous page")
        .optional(),
    )
    .optional();

/** The cursor of a list that is sorted by a time, then by id. */
export const timeCursorSchema = createCursorSchema([timestampSchema, idSchema]);

/**
 * Builds `{items, next}` from rows selected with `LIMIT pageSize + 1`.
 * @param {(row: object) => unknown[]} getSortKey
 */
export function toPage(rows, getSortKey, pageSize = PAGE_SIZE) {
  if (rows.length <= pageSize) return { items: rows, next: null };
  const items = rows.slice(0, pageSize);
  const sortKey = JSON.stringify(getSortKey(items.at(-1)));
  return { items, next: Buffer.from(sortKey).toString("base64url") };
}
