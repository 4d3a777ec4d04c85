import { createTextSchema } from "@portolan/rules/fields.js";
import { createCursorSchema, toPage } from "../http/pagination.js";

const MAX_SEARCH_WORDS = 8;

export const nameCursorSchema = createCursorSchema([createTextSchema(4000)]);

/**
 * Builds the condition that the name or email of `users u` holds every word of
 * `searchText`, whatever the case and accents.
 * @param {unknown[]} values the statement's parameters, to which the words are appended
 */
export function buildNameCondition(searchText, values) {
  const words = searchText?.match(/\S+/g)?.slice(0, MAX_SEARCH_WORDS) ?? [];
  const conditions = words.map((word) => {
    const pattern = `%${word.replace(/[\\%_]/g, "\\$&")}%`;
    return `u.member_search_text LIKE fold_member_text($${values.push(pattern)})`;
  });
  return conditions.join(" AND ") || "true";
}

/** Like toPage, for rows that have `member_search_text` as a `sortKey` to leave out. */
export function toNamePage(rows) {
  const { items, next } = toPage(rows, ({ sortKey }) => [sortKey]);
  return { items: items.map(({ sortKey, ...row }) => row), next };
}
