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

/** Selects the newest fix of each session that watchers may see. */
export const listWatchedPositions = (db, orgId) =>
  db.queryRows(
    "SELECT user_id, lat, lng FROM watched_sessions WHERE org_id = $1 AND lat IS NOT NULL",
    [orgId],
  );

const IS_IN_WINDOW = "country = $4 AND end_date >= $5 AND start_date <= $6";

/**
 * Selects by name the travellers with a leg in the presence window of `country`,
 * and those whose session has been there. Each has their newest fix, and their
 * current leg (the later one on a connection day), else their next.
 * @param {string[]} [page.userIds] limits the search to these travellers
 */
export function listVisitors(
  db,
  orgId,
  { country, earliestDate, latestDate, lastArrivalDate },
  { searchText, afterKey = "", limit, userIds },
) {
  const values = [
    orgId,
    afterKey,
    limit,
    country,
    earliestDate,
    lastArrivalDate,
    latestDate,
    userIds,
  ];
  return db.queryRows(
    `SELECT candidate.*,
       (SELECT json_build_object('city', city, 'startDate', start_date, 'endDate', end_date)
        FROM trip_legs WHERE user_id = candidate.user_id AND ${IS_IN_WINDOW}
        ORDER BY start_date > $7, abs(start_date - $7::date), leg_index DESC LIMIT 1) AS leg,
       (SELECT json_build_object(
          'sessionId', id, 'intervalMin', interval_min,
          'lat', lat, 'lng', lng, 'recordedAt', recorded_at)
        FROM watched_sessions WHERE user_id = candidate.user_id AND lat IS NOT NULL) AS position
     FROM (
       SELECT ${TRAVELLER_COLUMNS} FROM users u
       WHERE ${buildPageCondition(searchText, values)}
         AND ($8::uuid[] IS NULL OR u.id = ANY ($8))
         AND u.id IN (
           SELECT user_id FROM (
             SELECT user_id, country::text, start_date, end_date FROM trip_legs
             UNION ALL
             SELECT user_id, country, '-infinity'::date, 'infinity'::date FROM session_countries
           ) visit WHERE ${IS_IN_WINDOW})
       ORDER BY sort_key LIMIT $3
     ) candidate
     ORDER BY sort_key`,
    values,
  );
}

/**
 * Counts each traveller once per country.
 * @param {object[]} windows presence windows, each with its `country`
 * @param {{userId: string, country: string}[]} positions
 */
export const countTravellersByCountry = (db, orgId, windows, positions) =>
  db.queryRows(
    `WITH presence AS (
       SELECT l.country::text, l.user_id, l.start_date > w."latestDate" AS is_arriving
       FROM json_to_recordset($2) AS w (
         country text, "earliestDate" date, "latestDate" date, "lastArrivalDate" date)
       JOIN trip_legs l ON l.country = w.country
         AND l.end_date >= w."earliestDate" AND l.start_date <= w."lastArrivalDate"
       JOIN users u ON u.id = l.user_id AND ${IS_ACTIVE_TRAVELLER}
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
