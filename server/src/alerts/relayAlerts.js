import { isAlertCurrent } from "@portolan/rules/alerts.js";
import { isInAudience, listVisitorIds } from "./audience.js";
import { listAlertsByIds } from "./queries.js";

/**
 * Sends alerts to this process's sockets. The database is asked for the alerts
 * and each country's visitors only: followers are matched in memory.
 * @param {"alert.new"|"alert.update"} frameType
 */
export async function relayAlerts({ db, sockets, clock }, frameType, ids) {
  const now = clock.now();
  const visitorIdsByCountry = {};

  for (const alert of await listAlertsByIds(db, ids)) {
    if (frameType === "alert.new" && !isAlertCurrent(alert, now)) continue;

    const { country, orgId } = alert;
    visitorIdsByCountry[country] ??= new Set(
      await listVisitorIds(db, country, now),
    );
    const visitorIds = visitorIdsByCountry[country];
    const isRecipient = ({ user }) => isInAudience(user, alert, visitorIds);
    sockets.send(
      [...sockets.connections].filter(isRecipient),
      frameType,
      alert,
    );

    // The Console lists the organisation's alerts for every country.
    const otherAdmins = sockets
      .findByRole(orgId, "admin")
      .filter((connection) => !isRecipient(connection));
    if (otherAdmins.length > 0)
      sockets.send(otherAdmins, "alert.update", alert);
  }
}
