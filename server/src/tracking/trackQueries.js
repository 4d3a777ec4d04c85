import { MINUTE_MS } from "@portolan/rules/durations.js";
import { buildTrack } from "@portolan/rules/tracks.js";
import { PAGE_SIZE, toPage } from "../http/pagination.js";

// An open track is read again at each fix, which is not a new opening.
const OPENING_DURATION_MS = 10 * MINUTE_MS;

export const findWatchedSession = (db, orgId, sessionId) =>
  db.queryRow("SELECT * FROM watched_sessions WHERE org_id = $1 AND id = $2", [
    orgId,
    sessionId,
  ]);

export const findOwnSession = (db, userId, sessionId) =>
  db.queryRow(
    "SELECT * FROM tracking_sessions WHERE user_id = $1 AND id = $2",
    [userId, sessionId],
  );

export async function readTrack(db, { id, shortestIntervalMin }) {
  // Times are read as numbers: parsing a Date for every fix would double the cost.
  const fixes = await db.queryRows(
    `SELECT id, lat, lng, accuracy_m, battery_pct,
       round(date_part('epoch', recorded_at) * 1000) AS recorded_at
     FROM location_fixes f WHERE session_id = $1 ORDER BY f.recorded_at`,
    [id],
  );
  return buildTrack(fixes, shortestIntervalMin).map((point) => ({
    ...point,
    recordedAt: new Date(point.recordedAt),
  }));
}

/** @returns {Promise<Set<string>>} those of `fixIds` that are stored for the user */
export async function listStoredFixIds(db, userId, fixIds) {
  const rows = await db.queryRows(
    "SELECT id FROM location_fixes WHERE user_id = $1 AND id = ANY ($2)",
    [userId, fixIds],
  );
  return new Set(rows.map((row) => row.id));
}

export const recordTrackOpening = (db, session, watcherId, now) =>
  db.query(
    `INSERT INTO track_openings (user_id, session_id, watcher_id, opened_at)
     SELECT $1, $2, $3, $4
     WHERE NOT EXISTS (
       SELECT FROM track_openings
       WHERE user_id = $1 AND session_id = $2 AND watcher_id = $3 AND opened_at > $5)`,
    [
      session.userId,
      session.id,
      watcherId,
      now,
      new Date(now - OPENING_DURATION_MS),
    ],
  );

export async function listTrackOpenings(db, userId, cursor) {
  const rows = await db.queryRows(
    `SELECT o.id, o.session_id, u.display_name AS watcher_name, o.opened_at
     FROM track_openings o LEFT JOIN users u ON u.id = o.watcher_id
     WHERE o.user_id = $1
       AND ($2::timestamptz IS NULL OR (o.opened_at, o.id) < ($2, $3::uuid))
     ORDER BY o.opened_at DESC, o.id DESC LIMIT $4`,
    [userId, cursor?.[0], cursor?.[1], PAGE_SIZE + 1],
  );
  return toPage(rows, ({ openedAt, id }) => [openedAt, id]);
}
