import { buildNameCondition } from "../members/nameSearch.js";

/**
 * @typedef {object} TravellerSearch
 * @property {string} orgId
 * @property {string} country
 * @property {string} [searchText]
 * @property {string[]} [userIds] only these travellers
 * @property {string} [notInRollCall] leaves out the people that this roll call has asked
 * @property {string} [afterKey] the sort key of the last row seen
 * @property {number} [limit] none by default
 */

const IS_ACTIVE_TRAVELLER =
  "u.org_id = $1 AND u.role = 'traveller' AND u.active";

const TRAVELLER_COLUMNS = `
  u.id AS user_id, u.display_name, u.email, u.phone, u.member_search_text AS sort_key`;

/**
 * Builds the condition on `users u` for every part of `search` but its country.
 * @param {unknown[]} values the statement's parameters, with `orgId` first; more are appended
 */
function buildSearchCondition(search, values) {
  const { searchText, userIds, notInRollCall, afterKey } = search;
  const bindValue = (value) => `$${values.push(value)}`;
  const conditions = [
    IS_ACTIVE_TRAVELLER,
    buildNameCondition(searchText, values),
    userIds && `u.id = ANY (${bindValue(userIds)})`,
    afterKey && `u.member_search_text > ${bindValue(afterKey)}`,
    notInRollCall &&
      `NOT EXISTS (
         SELECT FROM roll_call_people
         WHERE user_id = u.id AND roll_call_id = ${bindValue(notInRollCall)})`,
  ];
  return conditions.filter(Boolean).join(" AND ");
}

/** Selects active travellers by name, including those who are only invited. */
export function listTravellers(db, search) {
  const values = [search.orgId, search.limit];
  return db.queryRows(
    `SELECT ${TRAVELLER_COLUMNS} FROM users u
     WHERE ${buildSearchCondition(search, values)} ORDER BY sort_key LIMIT $2`,
    values,
  );
}

/** Counts those of `userIds` who are active travellers of `orgId`. */
export async function countTravellers(db, orgId, userIds) {
  const { count } = await db.queryRow(
    `SELECT count(*) FROM users u WHERE ${IS_ACTIVE_TRAVELLER} AND u.id = ANY ($2)`,
    [orgId, userIds],
  );
  return count;
}

/** Selects the newest fix of each session that watchers may see. */
export const listWatchedPositions = (db, orgId) =>
  db.queryRows(
    "SELECT user_id, lat, lng FROM watched_sessions WHERE org_id = $1 AND lat IS NOT NULL",
    [orgId],
  );

const IS_IN_WINDOW = "country = $3 AND end_date >= $4 AND start_date <= $5";

/**
 * Selects by name the travellers with a leg in the country's presence window, and
 * those whose session has been there. Each has their newest fix, and their
 * current leg (the later one on a connection day), else their next.
 * @param {TravellerSearch} search
 */
export function listVisitors(
  db,
  search,
  { earliestDate, latestDate, lastArrivalDate },
) {
  const { orgId, limit, country } = search;
  const values = [
    orgId,
    limit,
    country,
    earliestDate,
    lastArrivalDate,
    latestDate,
  ];
  return db.queryRows(
    `SELECT visitor.*,
       (SELECT json_build_object('city', city, 'startDate', start_date, 'endDate', end_date)
        FROM trip_legs WHERE user_id = visitor.user_id AND ${IS_IN_WINDOW}
        ORDER BY start_date > $6, abs(start_date - $6::date), leg_index DESC LIMIT 1) AS leg,
       (SELECT json_build_object(
          'sessionId', id, 'intervalMin', interval_min,
          'lat', lat, 'lng', lng, 'recordedAt', recorded_at)
        FROM watched_sessions WHERE user_id = visitor.user_id AND lat IS NOT NULL) AS position
     FROM (
       SELECT ${TRAVELLER_COLUMNS} FROM users u
       WHERE ${buildSearchCondition(search, values)}
         AND u.id IN (
           SELECT user_id FROM (
             SELECT user_id, country::text, start_date, end_date FROM trip_legs
             UNION ALL
             SELECT user_id, country, '-infinity'::date, 'infinity'::date FROM session_countries
           ) visit WHERE ${IS_IN_WINDOW})
       ORDER BY sort_key LIMIT $2
     ) visitor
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
