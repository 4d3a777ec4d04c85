import { createAlertsDriver } from "../../../test/app/createAlertsDriver";
import { createTestPushGateway } from "../../../test/app/createTestPushGateway";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const listProfileChanges = ({ server }) =>
  server.requests
    .filter(({ method }) => method === "PATCH")
    .map(({ body }) => body);

describe("with a push gateway", () => {
  let pushGateway;
  let driver;

  beforeEach(async () => {
    pushGateway = createTestPushGateway("token-1");
    driver = await createAlertsDriver({ pushGateway });
  });

  test("the token is saved to the account", () => {
    expect(listProfileChanges(driver)).toContainEqual({ pushToken: "token-1" });
  });

  test("a push shows a notification that opens the alert", async () => {
    const alert = driver.saveAlert();
    await pushGateway.push(alert);
    expect(driver.listNotifications()).toMatchObject([
      {
        title: "High alert · Kenya",
        body: "Curfew",
        path: `alert/${alert.id}`,
      },
    ]);
  });

  test("a notification is in the user's language", async () => {
    driver.services.i18n.changeLanguage("fr");
    await pushGateway.push(
      driver.saveAlert({ translation: { locale: "fr", title: "Couvre-feu" } }),
    );
    expect(driver.listNotifications()).toMatchObject([
      { title: "Alerte élevée · Kenya", body: "Couvre-feu" },
    ]);
  });

  test("a push is shown even when the alert cannot be fetched", async () => {
    driver.server.setBehaviour("offline");
    await pushGateway.push(driver.saveAlert());
    expect(driver.listNotifications()).toMatchObject([
      { title: "High alert · Kenya", body: "Open Portolan to read it." },
    ]);
  });

  test("the background check does not repeat a pushed alert", async () => {
    await pushGateway.push(driver.saveAlert());
    await driver.runBackgroundCheck();
    expect(driver.listNotifications()).toEqual([]);
  });

  test("a withdrawal removes the alert and its notification", async () => {
    const alert = driver.saveAlert();
    await pushGateway.push(alert);
    await driver.receiveFrame(
      "alert.update",
      driver.saveAlert({ ...alert, withdrawnAt: new Date().toISOString() }),
    );
    expect(driver.listNotifications()).toEqual([]);
    expect(driver.services.alerts.findCachedAlert(alert.id)).toBeUndefined();
  });
});

test("when registration is refused, no token is saved and alerts still arrive", async () => {
  const driver = await createAlertsDriver({
    pushGateway: createTestPushGateway(null),
  });
  const alert = driver.saveAlert();
  await driver.receiveFrame("alert.new", alert);
  expect(listProfileChanges(driver)).toEqual([]);
  expect(driver.services.alerts.findCachedAlert(alert.id)).toEqual(alert);
});

describe("without a push gateway", () => {
  let driver;

  beforeEach(async () => {
    driver = await createAlertsDriver();
    driver.server.requests.length = 0;
  });

  const listAlertRequests = () =>
    driver.server.requests
      .map(({ path }) => path)
      .filter((path) => path.startsWith("/alerts"));

  test("a frame shows a snackbar and costs no request", async () => {
    await driver.receiveFrame("alert.new", driver.saveAlert());
    expect(driver.services.feedback.store.getState().message.text).toBe(
      "New alert: Curfew",
    );
    expect(listAlertRequests()).toEqual([]);
  });

  async function emitCurrentTrip(country) {
    const leg = { country, startDate: "2000-01-01", endDate: "2999-01-01" };
    driver.services.events.emit("tripsChanged", [{ legs: [leg] }]);
    await jest.advanceTimersByTimeAsync(0);
  }

  test("a trip to a followed country costs no request", async () => {
    await emitCurrentTrip("KE");
    expect(listAlertRequests()).toEqual([]);
  });

  test("a current trip to another country reloads the inbox", async () => {
    await emitCurrentTrip("SN");
    expect(listAlertRequests()).toContain("/alerts/inbox");
  });

  test("alerts are fetched while the socket is down", async () => {
    const alert = driver.saveAlert();
    driver.services.platform.sockets.at(-1).onclose();
    await jest.advanceTimersByTimeAsync(0);
    expect(driver.services.alerts.findCachedAlert(alert.id)).toEqual(alert);
  });

  test("the background check notifies of a new alert once", async () => {
    driver.saveAlert();
    await driver.runBackgroundCheck();
    expect(driver.listNotifications()).toMatchObject([{ body: "Curfew" }]);
    await driver.runBackgroundCheck();
    expect(driver.listNotifications()).toEqual([]);
  });

  test("a background check that fails leaves the alert for the next one", async () => {
    driver.saveAlert();
    driver.server.setBehaviour("offline");
    await driver.runBackgroundCheck();
    driver.server.setBehaviour("ok");
    await driver.runBackgroundCheck();
    expect(driver.listNotifications()).toHaveLength(1);
  });

  test("a background check downloads no list when nothing changed", async () => {
    await driver.receiveFrame("alert.new", driver.saveAlert());
    await driver.runBackgroundCheck();
    expect(listAlertRequests()).toEqual(["/alerts/inbox"]);
  });

  test("a background check saves a correction for offline use", async () => {
    const alert = driver.saveAlert();
    await driver.receiveFrame("alert.new", alert);
    driver.saveAlert({
      ...alert,
      title: "Curfew lifted",
      correctedAt: new Date().toISOString(),
    });
    await driver.runBackgroundCheck();
    expect(driver.services.alerts.findCachedAlert(alert.id).title).toBe(
      "Curfew lifted",
    );
  });

  test("a captive portal's JSON does not replace the inbox", async () => {
    await driver.receiveFrame("alert.new", driver.saveAlert());
    driver.server.setBehaviour("portalJson");
    await driver.runBackgroundCheck();
    expect(driver.listNotifications()).toHaveLength(1);
  });

  test("an alert that was read gives no notification", async () => {
    driver.services.alerts.markRead([driver.saveAlert()]);
    await jest.advanceTimersByTimeAsync(0);
    await driver.runBackgroundCheck();
    expect(driver.listNotifications()).toEqual([]);
  });

  test("following a country does not notify of its earlier alerts", async () => {
    driver.saveAlert({
      country: "FR",
      publishedAt: "2020-01-01T00:00:00.000Z",
    });
    await driver.receiveFrame("user.update", {
      ...driver.services.session.getUser(),
      followedCountries: ["KE", "FR"],
    });
    await driver.runBackgroundCheck();
    expect(driver.listNotifications()).toEqual([]);
  });
});
