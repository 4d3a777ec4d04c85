import {
  isStaleMailDue,
  STALE_MAIL_DELAY_MS,
} from "@portolan/rules/tracking.js";
import { listUserIdsByRole } from "../accounts/queries.js";
import { acquireLock } from "../db/acquireLock.js";
import { staleMail } from "./staleMail.js";

async function listDueSessions(tx, now) {
  const sessions = await tx.queryRows(
    `SELECT id, org_id, interval_min, started_at, recorded_at, stale_mailed_at
     FROM watched_sessions WHERE coalesce(recorded_at, started_at) < $1`,
    [new Date(now - STALE_MAIL_DELAY_MS)],
  );
  return sessions.filter(({ recordedAt, ...session }) =>
    isStaleMailDue({ ...session, lastFix: recordedAt && { recordedAt } }, now),
  );
}

/** Queues one mail per watcher, for all the sessions whose silence is due for one. */
export const mailStaleSessions = ({ db, mail }, now) =>
  db.transaction(async (tx) => {
    await acquireLock(tx, "mailStaleSessions");
    const sessions = await listDueSessions(tx, now);
    for (const orgId of new Set(sessions.map((session) => session.orgId))) {
      const sessionIds = sessions
        .filter((session) => session.orgId === orgId)
        .map((session) => session.id);
      await tx.query(
        "UPDATE tracking_sessions SET stale_mailed_at = $2 WHERE id = ANY ($1)",
        [sessionIds, now],
      );
      const watcherIds = await listUserIdsByRole(tx, orgId, "watcher");
      await mail.enqueue(tx, staleMail, watcherIds, { sessionIds });
    }
  });
