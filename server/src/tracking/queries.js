import { isStale } from "@portolan/rules/tracking.js";
import { PAGE_SIZE, toPage } from "../http/pagination.js";

// The live map needs every session, so its pages are large.
const WATCHED_PAGE_SIZE = 1000;

export const SESSION_COLUMNS = `
  id, user_id, interval_min, started_at, stopped_at, stop_reason, is_shared AS shared,
  CASE WHEN stopped_at IS NULL THEN 'active' ELSE 'stopped' END AS status`;

const SELECT_WATCHED_SESSIONS = `
  SELECT w.*, u.display_name, u.phone
  FROM watched_sessions w JOIN users u ON u.id = w.user_id`;

function toWatchedSession(row, now) {
  const { id, userId, intervalMin, startedAt, displayName, phone } = row;
  const { fixId, lat, lng, accuracyM, batteryPct, recordedAt } = row;
  const session = {
    id,
    userId,
    intervalMin,
    status: "active",
    startedAt,
    stoppedAt: null,
    traveller: { displayName, phone },
    lastFix: fixId && {
      id: fixId,
      lat,
      lng,
      accuracyM,
      batteryPct,
      recordedAt,
    },
  };
  return { ...session, stale: isStale(session, now) };
}

export async function listWatchedSessions(db, orgId, cursor, now) {
  const rows = await db.queryRows(
    `${SELECT_WATCHED_SESSIONS}
     WHERE w.org_id = $1 AND ($2::uuid IS NULL OR w.id > $2)
     ORDER BY w.id LIMIT $3`,
    [orgId, cursor?.[0], WATCHED_PAGE_SIZE + 1],
  );
  const sessions = rows.map((row) => toWatchedSession(row, now));
  return toPage(sessions, ({ id }) => [id], WATCHED_PAGE_SIZE);
}

/** Returns those of `sessionIds` that watchers may see. */
export async function listWatchedSessionsById(db, sessionIds, now) {
  const rows = await db.queryRows(
    `${SELECT_WATCHED_SESSIONS} WHERE w.id = ANY ($1) ORDER BY u.display_name`,
    [sessionIds],
  );
  return rows.map((row) => toWatchedSession(row, now));
}

/** Returns sessions with `orgId` and `wasShared`, which decide who hears of them. */
export const listSessionsWithAudience = (db, sessionIds) =>
  db.queryRows(
    `SELECT ${SESSION_COLUMNS}, org_id, shared_at IS NOT NULL AS was_shared
     FROM tracking_sessions WHERE id = ANY ($1)`,
    [sessionIds],
  );

export async function listOwnSessions(db, userId, cursor) {
  const rows = await db.queryRows(
    `SELECT ${SESSION_COLUMNS} FROM tracking_sessions
     WHERE user_id = $1
       AND ($2::timestamptz IS NULL OR (started_at, id) < ($2, $3::uuid))
     ORDER BY started_at DESC, id DESC LIMIT $4`,
    [userId, cursor?.[0], cursor?.[1], PAGE_SIZE + 1],
  );
  return toPage(rows, ({ startedAt, id }) => [startedAt, id]);
}

/** Stops the users' sessions that their account or device no longer allows. */
export const stopDisallowedSessions = (db, userIds, now) =>
  db.queryRows(
    `UPDATE tracking_sessions s
     SET stopped_at = greatest($2, s.started_at), stop_reason = checked.stop_reason
     FROM (
       SELECT s.id, CASE
         WHEN NOT u.active OR u.role <> 'traveller' THEN 'account_changed'
         WHEN NOT u.feature_secure_trip THEN 'not_in_plan'
         WHEN d.id IS NULL OR d.revoked_at IS NOT NULL THEN 'signed_out'
       END AS stop_reason
       FROM tracking_sessions s
       JOIN users u ON u.id = s.user_id
       LEFT JOIN devices d ON d.id = s.device_id
       WHERE s.user_id = ANY ($1) AND s.stopped_at IS NULL
     ) checked
     WHERE s.id = checked.id AND s.stopped_at IS NULL AND checked.stop_reason IS NOT NULL
     RETURNING s.id`,
    [userIds, now],
  );

/** Makes the active sessions of users without the tracking feature private. */
export const unshareDisallowedSessions = (db, userIds) =>
  db.queryRows(
    `UPDATE tracking_sessions s SET is_shared = false
     FROM users u
     WHERE u.id = s.user_id AND u.id = ANY ($1) AND NOT u.feature_tracking
       AND s.stopped_at IS NULL AND s.is_shared
     RETURNING s.id`,
    [userIds],
  );
