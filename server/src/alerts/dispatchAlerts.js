import { setTimeout as sleep } from "node:timers/promises";
import { isAlertCurrent } from "@portolan/rules/alerts.js";
import { alertMail } from "./alertMail.js";
import { listAudience } from "./audience.js";
import { ALERT_COLUMNS } from "./queries.js";

const PUSH_TIMEOUT_MS = 10_000;

/** Marks the most severe pending dispatch of `channel` as done, and returns its alert. */
const claimDispatch = (tx, channel, now) =>
  tx.queryRow(
    `UPDATE alert_dispatches SET dispatched_at = $2
     FROM alerts
     WHERE id = alert_id AND channel = $1 AND alert_id = (
       SELECT d.alert_id FROM alert_dispatches d JOIN alerts a ON a.id = d.alert_id
       WHERE d.channel = $1 AND d.dispatched_at IS NULL
       ORDER BY a.severity DESC, a.published_at DESC
       LIMIT 1 FOR UPDATE OF d SKIP LOCKED)
     RETURNING ${ALERT_COLUMNS}`,
    [channel, now],
  );

/** A failure of `send(tx, alert, audience)` leaves the dispatch for the next sweep. */
async function drainChannel(db, channel, now, send) {
  const dispatchNext = async (tx) => {
    const alert = await claimDispatch(tx, channel, now);
    if (alert && isAlertCurrent(alert, now)) {
      await send(tx, alert, await listAudience(tx, alert, now));
    }
    return alert !== null;
  };
  let hasMore = true;
  while (hasMore) hasMore = await db.transaction(dispatchNext);
}

async function rejectAfterPushTimeout() {
  await sleep(PUSH_TIMEOUT_MS, null, { ref: false });
  throw new Error(`sendPush did not settle within ${PUSH_TIMEOUT_MS} ms`);
}

/** Queues one mail for each member of the audience of each pending alert. */
export const dispatchAlertMail = ({ db, mail }, now) =>
  drainChannel(db, "mail", now, (tx, alert, audience) =>
    mail.enqueue(
      tx,
      alertMail,
      audience.map((user) => user.id),
      { alertId: alert.id },
    ),
  );

/** Calls `sendPush` for each pending alert, or discards them when the entry handed none in. */
export function dispatchAlertPushes({ db, sendPush }, now) {
  if (!sendPush) {
    return db.query(
      "UPDATE alert_dispatches SET dispatched_at = $1 WHERE channel = 'push' AND dispatched_at IS NULL",
      [now],
    );
  }
  return drainChannel(db, "push", now, async (tx, alert, audience) => {
    const tokens = new Set(audience.flatMap((user) => user.pushToken ?? []));
    if (tokens.size === 0) return;
    const { id: alertId, country, severity } = alert;
    await Promise.race([
      sendPush([...tokens], { alertId, country, severity }),
      rejectAfterPushTimeout(),
    ]);
  });
}
