import { ALL_COUNTRIES } from "@portolan/rules/sheets.js";
import { PAGE_SIZE, toPage } from "../http/pagination.js";

/** Whether the organisation `$1` has hidden the sheet `s`. */
const IS_HIDDEN =
  "EXISTS (SELECT FROM hidden_sheets h WHERE h.org_id = $1 AND h.sheet_id = s.id)";

const SHEET_COLUMNS = `
  s.id, s.org_id, s.country, s.kind, s.phase, s.locale, s.title, s.body_markdown,
  s.translation, s.source, s.updated_at, ${IS_HIDDEN} AS hidden`;

const buildPageQuery = (ownerCondition, countryCondition) => `
  SELECT ${SHEET_COLUMNS} FROM sheets s
  WHERE ${ownerCondition}
    AND ${countryCondition}
    AND ($3 OR NOT ${IS_HIDDEN})
    AND ($4::text IS NULL OR (s.country, s.id) > ($4, $5))
  ORDER BY s.country, s.id LIMIT ${PAGE_SIZE + 1}`;

/** One page of an organisation's own sheets and the starter ones. */
export async function listSheets(
  db,
  orgId,
  { country, includeHidden, cursor: [afterCountry, afterId] = [] },
) {
  const countryConditions = country
    ? ["s.country = $2", `s.country = nullif('${ALL_COUNTRIES}', $2)`]
    : ["$2::text IS NULL"];
  // With OR in place of the UNION, the page could not be read in index order.
  const pageQueries = ["s.org_id = $1", "s.org_id IS NULL"].flatMap((owner) =>
    countryConditions.map(
      (condition) => `(${buildPageQuery(owner, condition)})`,
    ),
  );
  const rows = await db.queryRows(
    `${pageQueries.join(" UNION ALL ")} ORDER BY country, id LIMIT ${PAGE_SIZE + 1}`,
    [orgId, country, includeHidden, afterCountry, afterId],
  );
  return toPage(rows, (sheet) => [sheet.country, sheet.id]);
}

/** Finds any organisation's sheet; `orgId` only decides `hidden`. */
export const findSheet = (db, orgId, sheetId) =>
  db.queryRow(`SELECT ${SHEET_COLUMNS} FROM sheets s WHERE s.id = $2`, [
    orgId,
    sheetId,
  ]);

/**
 * Creates or replaces an organisation's sheet.
 * @param sheet parsed by sheetSchema, with `id`
 * @returns the stored sheet, or null when `id` belongs to another owner
 */
export const saveSheet = (db, orgId, sheet, now) =>
  db.queryRow(
    `INSERT INTO sheets AS s (
       org_id, id, country, kind, phase, locale, title, body_markdown,
       translation, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE SET
       country = $3, kind = $4, phase = $5, locale = $6, title = $7,
       body_markdown = $8, translation = $9, updated_at = $10
     WHERE s.org_id = $1
     RETURNING ${SHEET_COLUMNS}`,
    [
      orgId,
      sheet.id,
      sheet.country,
      sheet.kind,
      sheet.phase,
      sheet.locale,
      sheet.title,
      sheet.bodyMarkdown,
      sheet.translation,
      now,
    ],
  );

/** @returns the deleted sheet, or null when the organisation has none with that id */
export const deleteSheet = (db, orgId, sheetId) =>
  db.queryRow(
    `DELETE FROM sheets s WHERE org_id = $1 AND id = $2 RETURNING ${SHEET_COLUMNS}`,
    [orgId, sheetId],
  );

export const setSheetHidden = (db, orgId, sheetId, isHidden) =>
  db.query(
    isHidden
      ? "INSERT INTO hidden_sheets (org_id, sheet_id) VALUES ($1, $2) ON CONFLICT DO NOTHING"
      : "DELETE FROM hidden_sheets WHERE org_id = $1 AND sheet_id = $2",
    [orgId, sheetId],
  );

/** Makes the starter sheets equal to `sheets`. Ids are kept, so hidden ones stay hidden. */
export const replaceStarterSheets = (db, sheets) =>
  db.query(
    `WITH saved AS (
       INSERT INTO sheets (
         country, kind, phase, locale, title, body_markdown, translation, source)
       SELECT * FROM json_to_recordset($1) AS starter (
         country text, kind text, phase text, locale text, title text,
         "bodyMarkdown" text, translation jsonb, source jsonb)
       ON CONFLICT (country, kind, phase) WHERE org_id IS NULL DO UPDATE SET
         locale = excluded.locale, title = excluded.title,
         body_markdown = excluded.body_markdown,
         translation = excluded.translation, source = excluded.source
       RETURNING id
     )
     DELETE FROM sheets WHERE org_id IS NULL AND id NOT IN (SELECT id FROM saved)`,
    [JSON.stringify(sheets)],
  );
