import { listAlertedCountries } from "@portolan/rules/alerts.js";
import { getTodayRange } from "@portolan/rules/trips.js";

// The audience of an alert, on every channel: the active members who may read
// it and who follow its country or have a trip leg there today.

/** Ids of the users with a leg in `country` today. */
export async function listVisitorIds(db, country, now) {
  const { earliestDate, latestDate } = getTodayRange(country, now);
  const { ids } = await db.queryRow(
    `SELECT coalesce(json_agg(user_id), '[]') AS ids FROM trip_legs
     WHERE country = $1 AND end_date >= $2 AND start_date <= $3`,
    [country, earliestDate, latestDate],
  );
  return ids;
}

/** @returns {Promise<{id: string, pushToken: string|null}[]>} */
export async function listAudience(db, { orgId, country }, now) {
  return db.queryRows(
    `SELECT id, push_token FROM users
     WHERE active AND ($1::uuid IS NULL OR org_id = $1)
       AND (followed_countries @> ARRAY[$2] OR id = ANY ($3))`,
    [orgId, country, await listVisitorIds(db, country, now)],
  );
}

/**
 * The condition of listAudience for the user of an open socket, whose record
 * is already in memory and kept current.
 * @param {Set<string>} visitorIds from listVisitorIds
 */
export const isInAudience = (user, { orgId, country }, visitorIds) =>
  (orgId === null || user.orgId === orgId) &&
  (user.followedCountries.includes(country) || visitorIds.has(user.id));

/** The countries for which `user` is in the audience. */
export async function listAudienceCountries(db, user, now) {
  // Every time zone's date is within two days of the database's.
  const legs = await db.queryRows(
    `SELECT country, start_date, end_date FROM trip_legs
     WHERE user_id = $1
       AND end_date >= $2::timestamptz::date - 2 AND start_date <= $2::timestamptz::date + 2`,
    [user.id, now],
  );
  return listAlertedCountries(user, legs, now);
}
