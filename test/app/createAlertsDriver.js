import { randomUUID } from "node:crypto";
import { createAppDriver } from "./createAppDriver";
import { advanceTime } from "./fakeTimers";

/** An app driver with an open socket, as a traveller who follows Kenya. */
export async function createAlertsDriver({ pushGateway = null } = {}) {
  const alertsById = new Map();

  function listAlerts({ params: { country } }) {
    const countries = country
      ? [country]
      : driver.services.session.getUser().followedCountries;
    const items = [...alertsById.values()].filter(
      (alert) => !alert.withdrawnAt && countries.includes(alert.country),
    );
    return { items: items.reverse(), next: null, countries };
  }

  const driver = await createAppDriver({
    user: { followedCountries: ["KE"] },
    phone: { isForeground: true },
    replies: { "GET /alerts": listAlerts, "GET /alerts/inbox": listAlerts },
    wrapPlatform: (platform) => ({ ...platform, pushGateway }),
  });
  await driver.openSocket();

  return Object.assign(driver, {
    /** Creates or replaces an alert on the server, without telling the app. */
    saveAlert(fields) {
      const alert = {
        id: randomUUID(),
        country: "KE",
        severity: 3,
        title: "Curfew",
        publishedAt: new Date().toISOString(),
        correctedAt: null,
        ...fields,
      };
      alertsById.set(alert.id, alert);
      return alert;
    },

    /** Clears the notifications, then launches the app as the system does for a periodic check. */
    async runBackgroundCheck() {
      await driver.restart({ isForeground: false, notifications: [] });
      await Promise.all([driver.platform.runPeriodicTask(), advanceTime()]);
    },
  });
}
