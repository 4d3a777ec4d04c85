import { MINUTE_MS, SECOND_MS } from "@portolan/rules/durations.js";
import { createPhoneAppDriver } from "../../../../test/app/fakePhone/createPhoneAppDriver";
import { createLocation } from "../../../../test/app/fakePhone/location";
import { tapNotification } from "../../../../test/app/fakePhone/notifications";
import {
  killProcess,
  phoneState,
} from "../../../../test/app/fakePhone/phoneState";

let driver;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-05-10T10:00:00Z") });
  driver = await createPhoneAppDriver();
});

describe("location", () => {
  test("an approximate position is granted but not precise", async () => {
    phoneState.isLocationPrecise = false;

    expect(await driver.services.position.refreshPermission()).toMatchObject({
      status: "granted",
      isPrecise: false,
    });
  });

  test("a GPS request that hangs gives the last known position with its age", async () => {
    phoneState.lastKnownLocation = createLocation(Date.now() - 20 * MINUTE_MS);
    phoneState.coords = null;
    await driver.restart("active");

    const refresh = driver.services.position.refresh();
    await jest.advanceTimersByTimeAsync(8 * SECOND_MS);

    expect((await refresh).recordedAt).toBe("2027-05-10T09:40:00.000Z");
  });

  test("tracking does not start after Allow once, although the system would let it", async () => {
    driver = await createPhoneAppDriver({
      locationPermission: "undetermined",
      locationPromptAnswer: "once",
    });
    await driver.services.position.requestPermission();
    await driver.services.tracker.requestBackgroundPermission();

    await expect(driver.startSession(1)).rejects.toThrow("foregroundOnly");
  });

  test("tracking does not start while location is switched off", async () => {
    phoneState.isLocationEnabled = false;

    await expect(driver.startSession(1)).rejects.toThrow("locationOff");
  });
});

describe("battery", () => {
  test.each([
    [0.15, 15],
    [0, 0],
    [-1, null],
  ])(
    "a level of %d reads as %p percent",
    async (batteryLevel, expectedPercent) => {
      phoneState.batteryLevel = batteryLevel;

      expect(await driver.services.platform.battery.getPercent()).toBe(
        expectedPercent,
      );
    },
  );
});

describe("keychain", () => {
  test("a value is readable while the phone is locked", async () => {
    const { keychain } = driver.services.platform;
    await keychain.write("key", "value");
    phoneState.lockState = "locked";

    expect(await keychain.read("key")).toBe("value");
  });

  test("tokens that survive a reinstall are erased and sign nobody in", async () => {
    phoneState.preferences.clear();
    phoneState.database = null;
    await driver.restart("active");

    expect(driver.services.session.getUser()).toBeNull();
    expect(phoneState.keychain.has("tokens")).toBe(false);
  });
});

describe("notifier", () => {
  const notification = {
    id: "alert-1",
    channel: "alerts",
    title: "Kenya",
    body: "Roads closed",
    path: "alerts/1",
  };
  const getPendingPath = () =>
    driver.services.deepLinks.store.getState().pendingPath;

  test("the permission prompt appears on a new install", async () => {
    driver = await createPhoneAppDriver({
      notificationPermission: "undetermined",
    });
    await driver.services.notifications.requestPermission();

    expect(phoneState.prompts).toEqual(["notifications"]);
  });

  test("a notification shows on its channel while the app is active", async () => {
    await driver.services.notifications.show(notification);

    expect(phoneState.notifications.get(notification.id)).toMatchObject({
      trigger: { channelId: "alerts" },
      presentation: { shouldShowBanner: true },
    });
  });

  test("an ongoing notification is listed with no banner or sound", async () => {
    await driver.services.notifications.show({
      ...notification,
      isOngoing: true,
    });

    expect(phoneState.notifications.get(notification.id)).toMatchObject({
      content: { sound: false, interruptionLevel: "passive" },
      presentation: { shouldShowBanner: false, shouldPlaySound: false },
    });
  });

  test("a tap opens the notification's screen", async () => {
    await driver.services.notifications.show(notification);
    tapNotification(notification.id);

    expect(getPendingPath()).toBe(notification.path);
  });

  test("a tap that launches the app opens its screen on that launch only", async () => {
    await driver.services.notifications.show(notification);
    killProcess();
    tapNotification(notification.id);

    await driver.restart("active");
    expect(getPendingPath()).toBe(notification.path);

    await driver.restart("active");
    expect(getPendingPath()).toBeNull();
  });
});
