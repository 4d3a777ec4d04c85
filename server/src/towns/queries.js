import { splitBounds } from "@portolan/rules/geometry.js";
import { normalizeSearchText } from "@portolan/rules/searchText.js";
import {
  isTownNamed,
  listTranslatedTowns,
  matchesTownSearch,
} from "@portolan/rules/townNames.js";

const TOWN_COLUMNS = "name, country, lat, lng, population";
const NEARBY_CANDIDATE_COUNT = 8;

export const insertTowns = (db, towns) =>
  db.query(
    `INSERT INTO towns (name, search_name, country, lat, lng, population, is_district)
     SELECT * FROM unnest($1::text[], $2::text[], $3::text[], $4::float8[],
                          $5::float8[], $6::integer[], $7::boolean[])`,
    [
      towns.map((town) => town.name),
      towns.map((town) => normalizeSearchText(town.name)),
      towns.map((town) => town.country),
      towns.map((town) => town.lat),
      towns.map((town) => town.lng),
      towns.map((town) => town.population),
      towns.map((town) => town.isDistrict),
    ],
  );

/**
 * The most populous town of `country` called `name` in English or French, ignoring case and accents.
 * @returns {Promise<{name, country, lat, lng, population}|null>}
 */
export function findTown(db, country, name) {
  const translatedTown = listTranslatedTowns(country).find((town) =>
    isTownNamed(town, name),
  );
  return db.queryRow(
    `SELECT ${TOWN_COLUMNS} FROM towns WHERE country = $1 AND search_name = $2
     ORDER BY is_district, population DESC LIMIT 1`,
    [country, normalizeSearchText(translatedTown?.name ?? name)],
  );
}

/** The towns of `country` with a word that starts with `text` in English or French, most populous first. */
export function searchTowns(db, { country, text, limit }) {
  const translatedMatches = listTranslatedTowns(country)
    .filter((town) => matchesTownSearch(town, text))
    .map((town) => town.name);
  return db.queryRows(
    `SELECT ${TOWN_COLUMNS} FROM towns
     WHERE country = $1 AND (strpos(' ' || search_name, ' ' || $2) > 0 OR name = ANY ($3))
     ORDER BY is_district, population DESC LIMIT $4`,
    [country, normalizeSearchText(text), translatedMatches, limit],
  );
}

/** The most populous towns inside `bounds`. */
export function listTownsInBounds(db, bounds, limit) {
  const [first, second = first] = splitBounds(bounds);
  const { south, north } = bounds;
  return db.queryRows(
    `SELECT ${TOWN_COLUMNS} FROM towns
     WHERE lat BETWEEN $1 AND $2
       AND (lng BETWEEN $3 AND $4 OR lng BETWEEN $5 AND $6)
     ORDER BY population DESC LIMIT $7`,
    [south, north, first.west, first.east, second.west, second.east, limit],
  );
}

/**
 * For each position, the town that best describes it: distance is weighted by
 * population, so that a city's outskirts are named after the city.
 * @param {{lat, lng, country: string|null}[]} positions
 * @returns one row per position, in order; its fields are null when no town qualifies
 */
export const listNearbyTowns = (db, positions) =>
  db.queryRows(
    {
      name: "listNearbyTowns",
      text: `
        SELECT town.name, town.lat, town.lng
        FROM unnest($1::float8[], $2::float8[], $3::text[])
          WITH ORDINALITY AS origin (lat, lng, country, ordinal)
        LEFT JOIN LATERAL (
          SELECT * FROM (
            SELECT *, to_polar_point(lat, lng) <-> to_polar_point(origin.lat, origin.lng) AS distance
            FROM towns WHERE NOT is_district
            ORDER BY distance LIMIT ${NEARBY_CANDIDATE_COUNT}
          ) candidate
          WHERE origin.country IS NULL OR candidate.country = origin.country
          ORDER BY distance / power(population + 1000, 0.25::float8) LIMIT 1
        ) town ON true
        ORDER BY origin.ordinal`,
    },
    [
      positions.map(({ lat }) => lat),
      positions.map(({ lng }) => lng),
      positions.map(({ country }) => country),
    ],
  );
