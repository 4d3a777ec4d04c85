import { getHealth } from "~/tracking/health";
import { createAppDriver } from "./createAppDriver";
import { ALL_FEATURES } from "./createMemoryServer";
import { withSettling } from "./fakeTimers";

const toUserFields = (features) => ({
  features: { ...ALL_FEATURES, ...features },
});

/** An app driver in the foreground, with the actions of Secure my trip. */
export async function createTrackerDriver(features) {
  const driver = await createAppDriver({
    user: toUserFields(features),
    phone: { isForeground: true },
  });
  const { server, device } = driver;
  const getTracker = () => driver.services.tracker;

  return Object.assign(driver, {
    setFeatures: withSettling((overrides) =>
      driver.services.session.updateUser(
        server.signInUser("lea", toUserFields(overrides)).user,
      ),
    ),
    start: withSettling((intervalMin) => getTracker().start(intervalMin)),
    changeInterval: withSettling((intervalMin) =>
      getTracker().changeInterval(intervalMin),
    ),
    share: withSettling(() => getTracker().share()),
    stop: withSettling(() => getTracker().stop()),

    getSession: () => getTracker().store.getState().trackingSession,
    getHealth: () =>
      getHealth(getTracker().store.getState(), driver.services.clock.now()),
    getServerSession: () => server.listRecords("session").at(-1),
    listServerFixes: () => server.listRecords("fix"),
    listLocalFixes: () =>
      device.database.sqlite.prepare("SELECT * FROM trackingFixes").all(),
    listNotificationTitles: () =>
      driver.listNotifications().map(({ title }) => title),
  });
}
