import { PLACE_TYPES } from "@portolan/rules/places.js";
import { PAGE_SIZE } from "../http/pagination.js";
import { PLACE_COLUMNS } from "./presentPlace.js";
import { getIndexedWords } from "./searchWords.js";

const WRITTEN_COLUMNS =
  `type lat lng search_words country name name_en name_fr address
  phone airport_code represented_country is_consulate source source_date
  updated_at`.split(/\s+/);

/**
 * Inserts `places`, or replaces those with the same id and the same owner.
 * @param {string|null} orgId null for places that every organisation sees
 * @returns {Promise<{isCreated: boolean}[]>} one row per place written
 */
export const upsertPlaces = (db, orgId, places, now) =>
  db.queryRows(
    `INSERT INTO places (id, org_id, ${WRITTEN_COLUMNS})
     SELECT id, $2, type, lat, lng, array_to_tsvector(string_to_array(words, ' ')),
       country, name, "nameEn", "nameFr", address, phone, "airportCode",
       "representedCountry", coalesce("isConsulate", false), source, "sourceDate", $3
     FROM json_to_recordset($1) AS place (
       id uuid, type text, lat float8, lng float8, words text, country text, name text,
       "nameEn" text, "nameFr" text, address text, phone text, "airportCode" text,
       "representedCountry" text, "isConsulate" boolean, source text, "sourceDate" date)
     ON CONFLICT (id) DO UPDATE
       SET ${WRITTEN_COLUMNS.map((column) => `${column} = excluded.${column}`)}
       WHERE places.org_id IS NOT DISTINCT FROM excluded.org_id
     RETURNING xmax = 0 AS is_created`,
    [
      JSON.stringify(
        places.map((place) => ({ ...place, words: getIndexedWords(place) })),
      ),
      orgId,
      now,
    ],
  );

/** Deletes the imported places of `source`, in one `country` when given. */
export const deleteImportedPlaces = (db, { source, country }) =>
  db.queryRows(
    `DELETE FROM places
     WHERE org_id IS NULL AND source = $1 AND ($2::text IS NULL OR country = $2)
     RETURNING airport_code`,
    [source, country],
  );

/** Only its own source can close a place, since an IATA code can pass to a new airport. */
export async function deleteClosedPlaces(db, places) {
  const { rowCount } = await db.query(
    `DELETE FROM places WHERE org_id IS NULL
       AND (id, source) IN (SELECT * FROM unnest($1::uuid[], $2::text[]))`,
    [places.map(({ id }) => id), places.map(({ source }) => source)],
  );
  return rowCount;
}

/** @returns {Promise<{country: string, missingTypes: string[]}[]>} */
export const listCoverage = (db, orgId, countries) =>
  db.queryRows(
    `SELECT code AS country, ARRAY(
       SELECT place_type FROM unnest($3::text[]) AS place_type
       LEFT JOIN LATERAL (
         -- ORDER BY makes this an index probe; a scan would read every row to find none.
         SELECT true AS is_found FROM places
         WHERE country = code AND type = place_type AND (org_id IS NULL OR org_id = $1)
         ORDER BY org_id DESC LIMIT 1
       ) probe ON true
       WHERE is_found IS NULL
     ) AS missing_types
     FROM unnest($2::text[]) AS code`,
    [orgId, countries, PLACE_TYPES],
  );

export const findOwnPlace = (db, orgId, id) =>
  db.queryRow(
    `SELECT ${PLACE_COLUMNS} FROM places WHERE org_id = $1 AND id = $2`,
    [orgId, id],
  );

export const listOwnPlaces = (db, orgId, cursor = [null, null]) =>
  db.queryRows(
    `SELECT ${PLACE_COLUMNS} FROM places
     WHERE org_id = $1 AND ($2::text IS NULL OR (name, id) > ($2, $3::uuid))
     ORDER BY name, id LIMIT ${PAGE_SIZE + 1}`,
    [orgId, ...cursor],
  );

/** @returns the deleted place, or null when the organisation has none with that id */
export const deleteOwnPlace = (db, orgId, id) =>
  db.queryRow(
    `DELETE FROM places WHERE org_id = $1 AND id = $2 RETURNING ${PLACE_COLUMNS}`,
    [orgId, id],
  );

export const hasPlace = async (db, id) =>
  (await db.queryRow("SELECT 1 FROM places WHERE id = $1", [id])) !== null;
