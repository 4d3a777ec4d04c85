import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { ApiError, requireFound } from "../http/ApiError.js";
import { publishSessionChanges } from "./frames.js";
import { listWatchedSessionsById, SESSION_COLUMNS } from "./queries.js";

/** Stops a stale session on a watcher's request. A repeat returns the same session. */
export async function endStaleSession(tx, watcher, sessionId, now) {
  const stored = await tx.queryRow(
    `SELECT ${SESSION_COLUMNS} FROM tracking_sessions
     WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE`,
    [watcher.orgId, sessionId],
  );
  if (requireFound(stored, "Session").stopReason === "watcher") return stored;

  const [watched] = await listWatchedSessionsById(tx, [sessionId], now);
  if (!requireFound(watched, "Session").stale) {
    throw new ApiError("conflict", "Only a stale session can be ended");
  }
  const session = await tx.queryRow(
    `UPDATE tracking_sessions SET stopped_at = $2, stop_reason = 'watcher'
     WHERE id = $1 RETURNING ${SESSION_COLUMNS}`,
    [sessionId, now],
  );
  const auditEntry = {
    orgId: watcher.orgId,
    actorId: watcher.id,
    action: "session.ended",
    memberId: session.userId,
  };
  await recordAuditEntry(tx, auditEntry, now);
  await publishSessionChanges(tx, [session]);
  return session;
}
