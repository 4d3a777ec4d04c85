import { MINUTE_MS } from "@portolan/rules/durations.js";
import { createServices } from "~/createServices";
import { getHealth } from "~/tracking/health";
import { clearTimers } from "./clearTimers";
import { createMemoryServer } from "./createMemoryServer";
import { advanceTime } from "./createOutboxDriver";
import { createTestDevice } from "./createTestDevice";

const ALL_FEATURES = { assistance: true, tracking: true, secureTrip: true };

export const advanceMinutes = (minutes) => advanceTime(minutes * MINUTE_MS);

/**
 * The headless app on the simulated phone, against the in-memory server, signed
 * in as the traveller "lea". It needs jest's fake timers.
 */
export async function createTrackerDriver(features) {
  const server = createMemoryServer();
  const device = createTestDevice({ fetch: server.fetch });
  const createLogin = (userId, overrides) =>
    server.signInTraveller(userId, {
      features: { ...ALL_FEATURES, ...overrides },
    });

  /** Wraps `action` so that it resolves after the work that it triggers. */
  const withSettling =
    (action) =>
    async (...args) => {
      await action(...args);
      await advanceTime();
    };

  const driver = {
    server,
    device,
    services: null,

    /** Kills the app, with its timers, and launches it on the same phone. */
    restart: withSettling((phoneChanges) => {
      clearTimers();
      const phoneState = {
        ...driver.services?.platform.phone.getState(),
        ...phoneChanges,
      };
      driver.services = createServices(device.createPlatform(phoneState));
    }),
    signIn: withSettling((userId) =>
      driver.services.session.begin(createLogin(userId, features)),
    ),
    signOut: withSettling(() => driver.services.session.signOut()),
    setFeatures: withSettling((overrides) =>
      driver.services.session.updateUser(createLogin("lea", overrides).user),
    ),
    setPhoneState: withSettling((changes) =>
      driver.services.platform.phone.setState(changes),
    ),

    start: withSettling((intervalMin) =>
      driver.services.tracker.start(intervalMin),
    ),
    changeInterval: withSettling((intervalMin) =>
      driver.services.tracker.changeInterval(intervalMin),
    ),
    share: withSettling(() => driver.services.tracker.share()),
    stop: withSettling(() => driver.services.tracker.stop()),

    getPhoneState: () => driver.services.platform.phone.getState(),
    getSession: () => driver.services.tracker.store.getState().trackingSession,
    getHealth: () =>
      getHealth(
        driver.services.tracker.store.getState(),
        driver.services.clock.now(),
      ),
    getServerSession: () => [...server.records.session.values()].at(-1),
    listServerFixes: () => [...server.records.fix.values()],
    listLocalFixes: () =>
      device.database.sqlite.prepare("SELECT * FROM trackingFixes").all(),
    listNotificationTitles: () =>
      driver.getPhoneState().notifications.map(({ title }) => title),
  };

  await driver.restart();
  await driver.signIn("lea");
  return driver;
}
