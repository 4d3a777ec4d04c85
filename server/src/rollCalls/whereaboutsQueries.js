import { buildNameCondition } from "../members/nameSearch.js";

const IS_ACTIVE_TRAVELLER =
  "u.org_id = $1 AND u.role = 'traveller' AND u.active";

/** $2 is the sort key of the last row seen. */
const buildPageCondition = (searchText, values) => `
  ${IS_ACTIVE_TRAVELLER} AND u.member_search_text > $2
  AND ${buildNameCondition(searchText, values)}`;

const TRAVELLER_COLUMNS = `
  u.id AS user_id, u.display_name, u.email, u.phone, u.member_search_text AS sort_key`;

/** Selects active travellers by name, including those who are only invited. */
export function listTravellers(db, orgId, { searchText, afterKey, limit }) {
  const values = [orgId, afterKey, limit];
  return db.queryRows(
    `SELECT ${TRAVELLER_COLUMNS} FROM users u
     WHERE ${buildPageCondition(searchText, values)} ORDER BY sort_key LIMIT $3`,
    values,
  );
}

/**
 * Selects the newest fix of each session that watchers may see.
 * @param {string|null} [page.lastKey] the sort key after which travellers are left out
 */
export function listWatchedPositions(
  db,
  orgId,
  { searchText, afterKey = "", lastKey = null } = {},
) {
  const values = [orgId, afterKey, lastKey];
  return db.queryRows(
    `SELECT s.id AS session_id, s.user_id, s.interval_min, s.lat, s.lng, s.recorded_at
     FROM watched_sessions s JOIN users u ON u.id = s.user_id
     WHERE s.lat IS NOT NULL AND ${buildPageCondition(searchText, values)}
       AND ($3::text IS NULL OR u.member_search_text <= $3)`,
    values,
  );
}

/** Selects by name the travellers with a leg in the presence window of `country`. */
export function listTravellersWithLeg(
  db,
  orgId,
  { country, earliestDate, lastArrivalDate },
  { searchText, afterKey = "", limit = null },
) {
  const values = [
    orgId,
    afterKey,
    limit,
    country,
    earliestDate,
    lastArrivalDate,
  ];
  return db.queryRows(
    `SELECT u.id AS user_id, u.member_search_text AS sort_key FROM users u
     WHERE ${buildPageCondition(searchText, values)} AND EXISTS (
       SELECT FROM trips t JOIN trip_legs l ON l.trip_id = t.id
       WHERE t.user_id = u.id AND t.end_date >= $5
         AND l.country = $4 AND l.end_date >= $5 AND l.start_date <= $6)
     ORDER BY sort_key LIMIT $3`,
    values,
  );
}

export const listTravellersByIds = (db, userIds, limit) =>
  db.queryRows(
    `SELECT ${TRAVELLER_COLUMNS} FROM users u WHERE u.id = ANY ($1) ORDER BY sort_key LIMIT $2`,
    [userIds, limit],
  );

/** Selects each user's current leg (the later one on a connection day), else their next. */
export const listLegsInWindow = (
  db,
  userIds,
  { country, earliestDate, latestDate, lastArrivalDate },
) =>
  db.queryRows(
    `SELECT DISTINCT ON (t.user_id) t.user_id, l.city, l.start_date, l.end_date
     FROM trips t JOIN trip_legs l ON l.trip_id = t.id
     WHERE t.user_id = ANY ($1) AND l.country = $2 AND l.end_date >= $3 AND l.start_date <= $5
     ORDER BY t.user_id, l.start_date > $4, abs(l.start_date - $4::date), l.leg_index DESC`,
    [userIds, country, earliestDate, latestDate, lastArrivalDate],
  );

/**
 * Counts each traveller once per country.
 * @param {object[]} windows presence windows, each with its `country`
 * @param {{userId: string, country: string}[]} positions
 */
export const countTravellersByCountry = (db, orgId, windows, positions) =>
  db.queryRows(
    `WITH presence AS (
       SELECT l.country::text, t.user_id, l.start_date > w."latestDate" AS is_arriving
       FROM json_to_recordset($2) AS w (
         country text, "earliestDate" date, "latestDate" date, "lastArrivalDate" date)
       JOIN trip_legs l ON l.country = w.country
         AND l.end_date >= w."earliestDate" AND l.start_date <= w."lastArrivalDate"
       JOIN trips t ON t.id = l.trip_id
       JOIN users u ON u.id = t.user_id AND ${IS_ACTIVE_TRAVELLER}
       UNION ALL
       SELECT country, user_id, false FROM unnest($3::text[], $4::uuid[]) AS p (country, user_id)
     ), people AS (
       SELECT country, bool_and(is_arriving) AS is_arriving FROM presence GROUP BY country, user_id
     )
     SELECT country,
       count(*) FILTER (WHERE NOT is_arriving) AS present_count,
       count(*) FILTER (WHERE is_arriving) AS arriving_count
     FROM people GROUP BY country ORDER BY count(*) DESC, country`,
    [
      orgId,
      JSON.stringify(windows),
      positions.map(({ country }) => country),
      positions.map(({ userId }) => userId),
    ],
  );
