import { isAlertCurrent, isMailedSeverity } from "@portolan/rules/alerts.js";
import { publishIds } from "../realtime/publishEvent.js";

function listChannels(alert) {
  // An imported warning is often local: mailing it would alarm a whole country.
  const isImported = alert.issuer !== null;
  return isMailedSeverity(alert.severity) && !isImported
    ? ["push", "mail"]
    : ["push"];
}

/**
 * Has `alerts` sent to sockets when `tx` commits, and queues each current one
 * for the channels that have not carried it yet. Mail and push are expanded to
 * their audience by a sweep, so that a large audience never delays the sockets.
 * @param {"alert.new"|"alert.update"} eventType
 */
export async function announceAlerts({ sweeps, clock }, tx, eventType, alerts) {
  const dispatches = alerts
    .filter((alert) => isAlertCurrent(alert, clock.now()))
    .flatMap((alert) =>
      listChannels(alert).map((channel) => ({ id: alert.id, channel })),
    );
  const { rowCount } = await tx.query(
    `INSERT INTO alert_dispatches (alert_id, channel)
     SELECT * FROM json_to_recordset($1) AS dispatch (id uuid, channel text)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(dispatches)],
  );
  if (rowCount > 0) await sweeps.requestRun(tx, 0);
  await publishIds(
    tx,
    eventType,
    alerts.map((alert) => alert.id),
  );
}
