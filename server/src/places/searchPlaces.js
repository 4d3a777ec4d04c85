import { PAGE_SIZE } from "../http/pagination.js";
import { PLACE_COLUMNS } from "./presentPlace.js";
import { toPrefixQuery } from "./searchWords.js";

const FIRST_CANDIDATE_COUNT = 600;
const MAX_CANDIDATE_COUNT = 6000;
const FIRST_PAGE_CURSOR = [-1, "00000000-0000-0000-0000-000000000000"];

// Both statements take: $1 lat, $2 lng, $3 org_id, $4 and $5 cursor, $6 types,
// $7 tsquery, $8 limit.
const CHORD_LENGTH = "unit_vector <-> to_unit_vector($1, $2)";
const IS_VISIBLE_AFTER_CURSOR = `(org_id IS NULL OR org_id = $3)
  AND ($4::float8 < 0 OR (${CHORD_LENGTH}, id) > ($4, $5::uuid))`;

const buildNearestOfTypeSql = (typeIndex, candidateCount) => `(
  SELECT id, search_words, ${CHORD_LENGTH} AS chord_length FROM places
  WHERE type = ($6::text[])[${typeIndex + 1}] AND ${IS_VISIBLE_AFTER_CURSOR}
  ORDER BY chord_length LIMIT ${candidateCount})`;

/** Merges each type's distance index and keeps the candidates that match. */
const buildNearestMatchesSql = (types, candidateCount) => `
  SELECT id, chord_length FROM (
    SELECT * FROM (
      ${types.map((type, index) => buildNearestOfTypeSql(index, candidateCount)).join(" UNION ALL ")}
    ) merged ORDER BY chord_length LIMIT ${candidateCount}
  ) candidate
  WHERE $7::tsquery IS NULL OR search_words @@ $7`;

const ALL_MATCHES_SQL = `
  SELECT id, ${CHORD_LENGTH} AS chord_length FROM places
  WHERE search_words @@ $7::tsquery AND type = ANY($6) AND ${IS_VISIBLE_AFTER_CURSOR}`;

/**
 * The places that match, nearest first. A common word is found among the nearest
 * candidates; a word that is not has few matches, so the word index is cheap.
 * @param {import("@portolan/rules/geometry.js").Position} search.origin
 * @param {[number, string]} [search.cursor] `chordLength` and `id` of the last row seen
 */
export async function searchPlaces(
  db,
  {
    orgId,
    origin,
    types,
    text = "",
    cursor = FIRST_PAGE_CURSOR,
    limit = PAGE_SIZE + 1,
  },
) {
  const tsquery = toPrefixQuery(text);
  const selectPage = (matchesSql) =>
    db.queryRows(
      `SELECT ${PLACE_COLUMNS}, chord_length
       FROM (${matchesSql} ORDER BY chord_length, id LIMIT $8) page
       JOIN places USING (id) ORDER BY chord_length, id`,
      [origin.lat, origin.lng, orgId, ...cursor, types, tsquery, limit],
    );

  const selectAmongNearest = (candidateCount) =>
    selectPage(buildNearestMatchesSql(types, candidateCount));

  let rows = await selectAmongNearest(FIRST_CANDIDATE_COUNT);
  if (!tsquery || rows.length === limit) return rows;

  const matchRate = rows.length / FIRST_CANDIDATE_COUNT;
  if (matchRate * MAX_CANDIDATE_COUNT >= limit) {
    rows = await selectAmongNearest(MAX_CANDIDATE_COUNT);
  }
  return rows.length === limit ? rows : selectPage(ALL_MATCHES_SQL);
}
