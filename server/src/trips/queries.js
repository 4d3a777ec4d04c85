import { addDays, getDateInTimeZone } from "@portolan/rules/calendarDates.js";
import { getTripSpan, selectCurrentTrip } from "@portolan/rules/trips.js";
import { PAGE_SIZE, toPage } from "../http/pagination.js";

const TRIP_COLUMNS = `
  t.id, t.user_id, t.title, t.start_date, t.end_date, t.created_at,
  (SELECT json_agg(
            json_build_object(
              'id', l.id, 'tripId', l.trip_id, 'country', l.country, 'city', l.city,
              'startDate', l.start_date, 'endDate', l.end_date)
            ORDER BY l.leg_index)
   FROM trip_legs l WHERE l.trip_id = t.id) AS legs`;

export const findTrip = (db, tripId) =>
  db.queryRow(`SELECT ${TRIP_COLUMNS} FROM trips t WHERE t.id = $1`, [tripId]);

/** One page of a traveller's trips, latest end date first. */
export async function listTrips(db, userId, [endDate, tripId] = []) {
  const rows = await db.queryRows(
    `SELECT ${TRIP_COLUMNS} FROM trips t
     WHERE t.user_id = $1 AND ($2::date IS NULL OR (t.end_date, t.id) < ($2, $3))
     ORDER BY t.end_date DESC, t.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [userId, endDate, tripId],
  );
  return toPage(rows, (trip) => [trip.endDate, trip.id]);
}

/** The trip that the traveller is on at `now`, with its legs, or null. */
export async function findCurrentTrip(db, userId, now) {
  // Every time zone's date is within one day of the date in UTC.
  const utcDate = getDateInTimeZone(now, "UTC");
  const trips = await db.queryRows(
    `SELECT ${TRIP_COLUMNS} FROM trips t
     WHERE t.user_id = $1 AND t.end_date >= $2 AND t.start_date <= $3`,
    [userId, addDays(utcDate, -1), addDays(utcDate, 1)],
  );
  return selectCurrentTrip(trips, now);
}

/** Updates legs in place, so that a repeated save returns the same leg ids. */
async function replaceLegs(tx, { tripId, userId }, legs) {
  await tx.query(
    `INSERT INTO trip_legs (trip_id, user_id, leg_index, country, city, start_date, end_date)
     SELECT $1, $3, leg.*
     FROM json_to_recordset($2)
       AS leg (index integer, country text, city text, "startDate" date, "endDate" date)
     ON CONFLICT (trip_id, leg_index) DO UPDATE SET
       country = excluded.country, city = excluded.city,
       start_date = excluded.start_date, end_date = excluded.end_date`,
    [
      tripId,
      JSON.stringify(legs.map((leg, index) => ({ ...leg, index }))),
      userId,
    ],
  );
  await tx.query(
    "DELETE FROM trip_legs WHERE trip_id = $1 AND leg_index >= $2",
    [tripId, legs.length],
  );
}

/**
 * Creates or replaces a trip.
 * @param trip parsed by tripSchema, with `id` and `userId`
 * @returns the stored trip, or null when `id` belongs to another traveller
 */
export async function saveTrip(tx, { id, userId, title, legs }, now) {
  const { startDate, endDate } = getTripSpan(legs);
  const { rowCount } = await tx.query(
    `INSERT INTO trips (id, user_id, title, start_date, end_date, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET title = $3, start_date = $4, end_date = $5
     WHERE trips.user_id = $2`,
    [id, userId, title, startDate, endDate, now],
  );
  if (rowCount === 0) return null;
  await replaceLegs(tx, { tripId: id, userId }, legs);
  return findTrip(tx, id);
}

export const deleteTrip = (db, userId, tripId) =>
  db.query("DELETE FROM trips WHERE id = $1 AND user_id = $2", [
    tripId,
    userId,
  ]);
