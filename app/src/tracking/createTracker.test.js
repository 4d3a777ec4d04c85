import { DAY_MS, HOUR_MS } from "@portolan/rules/durations.js";
import { createTrackerDriver } from "../../../test/app/createTrackerDriver";
import { advanceMinutes } from "../../../test/app/fakeTimers";

let driver;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-05-10T10:00:00Z") });
  driver = await createTrackerDriver();
});

const listFixTimes = () =>
  driver.listServerFixes().map((fix) => fix.recordedAt.slice(11, 19));

describe("a running session", () => {
  test("sends its first fix at once", async () => {
    await driver.start(15);

    expect(driver.listServerFixes()).toMatchObject([
      { lat: -1.2864, lng: 36.8172, accuracyM: 12, batteryPct: 62 },
    ]);
  });

  test("sends a fix every interval from a stationary phone", async () => {
    await driver.start(1);
    await advanceMinutes(3);

    expect(listFixTimes()).toEqual([
      "10:00:00",
      "10:01:00",
      "10:02:00",
      "10:03:00",
    ]);
  });

  test("is not doubled by a second Start", async () => {
    await Promise.all([driver.start(1), driver.start(5)]);

    expect(driver.server.records.session.size).toBe(1);
  });

  test("tells the server of a new interval", async () => {
    await driver.start(15);
    await driver.changeInterval(1);

    expect(driver.getServerSession().intervalMin).toBe(1);
  });

  test("continues after a restart, without an extra fix", async () => {
    await driver.start(1);
    await driver.restart({ isLocationTaskRegistered: false });
    await advanceMinutes(1);

    expect(driver.getPhoneState().isLocationTaskRegistered).toBe(true);
    expect(listFixTimes()).toEqual(["10:00:00", "10:01:00"]);
  });

  test("stamps fixes with the server's time when the phone's clock is two hours slow", async () => {
    await driver.restart({ clockOffsetMs: -2 * HOUR_MS });
    await driver.services.api.get("/me");
    await driver.start(1);

    expect(listFixTimes()).toEqual(["10:00:00"]);
    expect(driver.getHealth()).toBe("live");
  });

  test("is live again after the phone's clock is set back", async () => {
    await driver.start(1);
    await driver.setPhoneState({
      isForeground: false,
      clockOffsetMs: -2 * HOUR_MS,
    });
    await advanceMinutes(4);

    expect(listFixTimes().at(-1)).toBe("10:04:00");
    expect(driver.getHealth()).toBe("live");
  });
});

describe("Start", () => {
  test.each([
    ["foregroundOnly", { locationPermission: "foreground" }],
    ["noPermission", { locationPermission: "denied" }],
    ["locationOff", { isLocationEnabled: false }],
  ])("is refused for %s", async (blocker, phoneState) => {
    await driver.setPhoneState(phoneState);

    await expect(driver.start(1)).rejects.toThrow(blocker);
    expect(driver.getSession()).toBeNull();
  });

  test("is queued under the session's id while offline", async () => {
    await driver.setPhoneState({ isAirplaneMode: true });
    await driver.start(1);

    expect(driver.services.outbox.store.getState().items[0]).toMatchObject({
      kind: "session",
      id: driver.getSession().id,
    });
  });

  test("leaves no task when the session cannot be stored", async () => {
    driver.device.database.sqlite.pragma("query_only = ON");

    await expect(driver.start(1)).rejects.toMatchObject({
      code: "SQLITE_READONLY",
    });
    expect(driver.getPhoneState().isLocationTaskRegistered).toBe(false);
  });
});

describe("Stop", () => {
  test("removes the task and its notification", async () => {
    await driver.start(1);
    expect(driver.listNotificationTitles()).toEqual(["Secure my trip is on"]);

    await driver.stop();

    expect(driver.getPhoneState().isLocationTaskRegistered).toBe(false);
    expect(driver.listNotificationTitles()).toEqual([]);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])(
    "leaves the phone, %i days later, with %i fixes",
    async (dayCount, fixCount) => {
      await driver.start(1);
      await driver.stop();
      jest.setSystemTime(Date.now() + dayCount * DAY_MS);
      await driver.restart();

      expect(driver.listLocalFixes()).toHaveLength(fixCount);
    },
  );
});
