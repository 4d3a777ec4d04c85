import { createTrackerDriver } from "../../../test/app/createTrackerDriver";
import { advanceMinutes } from "../../../test/app/fakeTimers";

let driver;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-05-10T10:00:00Z") });
  driver = await createTrackerDriver();
});

const UNSENT_TITLE = "Your position is not reaching your security team";

test("a session is not live before the server acknowledges a fix", async () => {
  driver.server.setBehaviour("timeout");
  await driver.start(1);

  expect(driver.getHealth()).toBe("starting");
});

test("a captive portal's reply does not make a session live", async () => {
  driver.server.setBehaviour("portalJson");
  await driver.start(1);
  await advanceMinutes(0.5);

  expect(driver.getHealth()).toBe("unsent");
});

describe("a live session", () => {
  beforeEach(() => driver.start(1));

  test.each([
    ["unsent", { isAirplaneMode: true }, 1.5],
    ["noSignal", { position: null }, 3.5],
    ["noPermission", { locationPermission: "denied" }, 0],
    ["foregroundOnly", { locationPermission: "foreground" }, 0],
    ["locationOff", { isLocationEnabled: false }, 0],
  ])("reports %s after %j", async (expectedHealth, phoneState, minutes) => {
    await driver.setPhoneState(phoneState);
    await advanceMinutes(minutes);

    expect(driver.getHealth()).toBe(expectedHealth);
  });

  test("reports a task that the system refuses to register again", async () => {
    jest
      .spyOn(driver.services.platform.backgroundLocation, "start")
      .mockRejectedValue(new Error("Refused"));
    await driver.services.tracker.restoreTask();

    expect(driver.getHealth()).toBe("taskFailed");
  });

  test("is judged by the interval that the server knows", async () => {
    await driver.setPhoneState({ isAirplaneMode: true });
    await driver.changeInterval(15);
    await advanceMinutes(4);

    expect(driver.getHealth()).toBe("unsent");
  });

  test("raises no notification for an outage that watchers do not see as stale", async () => {
    await driver.setPhoneState({ isAirplaneMode: true });
    await advanceMinutes(2.5);

    expect(driver.listNotificationTitles()).not.toContain(UNSENT_TITLE);
  });

  test("notifies once of a longer outage", async () => {
    await driver.setPhoneState({ isAirplaneMode: true });
    await advanceMinutes(4);
    expect(driver.listNotificationTitles()).toContain(UNSENT_TITLE);

    await driver.restart({ notifications: [] });
    await advanceMinutes(4);

    expect(driver.listNotificationTitles()).not.toContain(UNSENT_TITLE);
  });

  test("is live again, with every fix, when an outage ends", async () => {
    await driver.setPhoneState({ isAirplaneMode: true });
    await advanceMinutes(10);
    await driver.setPhoneState({ isAirplaneMode: false });
    await advanceMinutes(0.5);

    expect(driver.getHealth()).toBe("live");
    expect(driver.listServerFixes()).toHaveLength(11);
    expect(driver.listNotificationTitles()).not.toContain(UNSENT_TITLE);
  });
});
