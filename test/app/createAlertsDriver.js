import { randomUUID } from "node:crypto";
import { createServices } from "~/createServices";
import { createMemoryServer } from "./createMemoryServer";
import { advanceTime } from "./createOutboxDriver";
import { createTestDevice } from "./createTestDevice";

/**
 * The headless app with an open socket, signed in as a traveller who follows
 * Kenya, against the in-memory server with alert lists added. It needs fake timers.
 */
export async function createAlertsDriver({ pushGateway = null } = {}) {
  const server = createMemoryServer();
  const alertsById = new Map();

  function listAlerts({ searchParams }) {
    const countries = searchParams.has("country")
      ? [searchParams.get("country")]
      : driver.services.session.getUser().followedCountries;
    const items = [...alertsById.values()].filter(
      (alert) => !alert.withdrawnAt && countries.includes(alert.country),
    );
    return { items: items.reverse(), next: null, countries };
  }

  async function fetchWithAlerts(address, options) {
    const response = await server.fetch(address, options);
    const url = new URL(address);
    const isAlertList =
      url.pathname.startsWith("/alerts") && "items" in (await response.json());
    return isAlertList
      ? { ...response, json: async () => listAlerts(url) }
      : response;
  }

  const device = createTestDevice({ fetch: fetchWithAlerts });
  const getSocket = () => driver.services.platform.sockets.at(-1);

  const driver = {
    server,
    services: createServices({ ...device.createPlatform(), pushGateway }),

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

    async sendFrame(type, data) {
      getSocket().receiveFrame(type, data);
      await advanceTime();
    },

    /** Kills the app, then launches it as the system does for a periodic check. */
    async runBackgroundCheck() {
      jest.clearAllTimers();
      const platform = device.createPlatform({ isForeground: false });
      driver.services = createServices(platform);
      await Promise.all([platform.runPeriodicTask(), advanceTime()]);
    },

    /** The notifications of the app's current launch. */
    listNotifications: () =>
      driver.services.platform.phone.getState().notifications,
  };

  await advanceTime();
  await driver.services.session.begin(
    server.signInTraveller("lea", { followedCountries: ["KE"] }),
  );
  await advanceTime();
  getSocket().onopen();
  await advanceTime();
  return driver;
}
