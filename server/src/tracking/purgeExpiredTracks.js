import { getRetentionCutoff } from "@portolan/rules/tracking.js";

const BATCH_SIZE = 5000;

// Fixes go first, so that deleting a session cascades to no long track.
const DELETE_STATEMENTS = [
  `DELETE FROM location_fixes WHERE ctid = ANY (ARRAY(
     SELECT f.ctid FROM tracking_sessions s
     CROSS JOIN LATERAL (SELECT ctid FROM location_fixes WHERE session_id = s.id LIMIT $2) f
     WHERE s.stopped_at <= $1 LIMIT $2))`,
  `DELETE FROM location_fixes WHERE ctid = ANY (ARRAY(
     SELECT ctid FROM location_fixes
     WHERE session_id IS NULL AND recorded_at <= $1 LIMIT $2))`,
  `DELETE FROM tracking_sessions WHERE id = ANY (ARRAY(
     SELECT id FROM tracking_sessions WHERE stopped_at <= $1 LIMIT $2))`,
];

/** Deletes sessions and fixes past their retention, one short transaction per batch. */
export async function purgeExpiredTracks(db, now) {
  const cutoff = getRetentionCutoff(now);
  for (const statement of DELETE_STATEMENTS) {
    let result;
    do {
      result = await db.query(statement, [cutoff, BATCH_SIZE]);
    } while (result.rowCount === BATCH_SIZE);
  }
}
