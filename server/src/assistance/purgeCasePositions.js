import { getRetentionCutoff } from "@portolan/rules/tracking.js";

const CLEAR_POSITION =
  "SET lat = NULL, lng = NULL, accuracy_m = NULL, recorded_at = NULL";

/**
 * Clears the positions that are past their retention. An unclosed case keeps its
 * pin, which may be a missing person's last position.
 */
export async function purgeCasePositions(db, now) {
  const cutoff = getRetentionCutoff(now);
  await db.query(
    `UPDATE case_messages ${CLEAR_POSITION} WHERE recorded_at <= $1`,
    [cutoff],
  );
  await db.query(
    `UPDATE cases ${CLEAR_POSITION} WHERE status = 'closed' AND recorded_at <= $1`,
    [cutoff],
  );
}
