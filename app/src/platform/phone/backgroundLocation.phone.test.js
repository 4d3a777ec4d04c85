import { MINUTE_MS, SECOND_MS } from "@portolan/rules/durations.js";
import { Platform } from "react-native";
import { createPhoneAppDriver } from "../../../../test/app/fakePhone/createPhoneAppDriver";
import {
  Accuracy,
  createLocation,
} from "../../../../test/app/fakePhone/location";
import { phoneState } from "../../../../test/app/fakePhone/phoneState";
import { runLocationTasks } from "../../../../test/app/fakePhone/taskManager";

const TASK_NAME = "portolan-secure-trip";

let driver;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-05-10T10:00:00Z") });
  driver = await createPhoneAppDriver();
});

async function startInBackground(intervalMin) {
  await driver.startSession(intervalMin);
  await driver.setAppState("background");
}

test("the task keeps its name and sets every option, in the user's language", async () => {
  driver = await createPhoneAppDriver({}, { locale: "fr" });
  await driver.startSession(5);

  expect(phoneState.optionsByTaskName.get(TASK_NAME)).toEqual({
    accuracy: Accuracy.High,
    timeInterval: 5 * MINUTE_MS,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: "Suivi du trajet en cours",
      notificationBody: expect.stringContaining("équipe sécurité"),
      killServiceOnDestroy: false,
    },
  });
});

test("only iOS gets a local notification, since Android has the service's", async () => {
  await driver.startSession(1);

  expect(phoneState.notifications.size).toBe(
    Platform.select({ ios: 1, android: 0 }),
  );
});

test("Android 7, which has no foreground service, gets a notification that cannot be dismissed", async () => {
  phoneState.androidApiLevel = 25;
  await driver.startSession(1);

  expect([...phoneState.notifications.values()]).toMatchObject([
    { content: { sticky: true, autoDismiss: false } },
  ]);
});

test("600 callbacks a second apart at interval 5 give three fixes", async () => {
  await startInBackground(5);
  for (let index = 0; index < 600; index += 1)
    await driver.deliverLocationAfter(SECOND_MS);

  expect(driver.listServerFixes()).toHaveLength(3);
});

test("locations delivered together keep their own times", async () => {
  await startInBackground(1);
  const locations = [1, 2].map((minutes) =>
    createLocation(Date.now() + minutes * MINUTE_MS),
  );
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await runLocationTasks({ data: { locations } });

  expect(
    driver
      .listServerFixes()
      .map((fix) => fix.recordedAt)
      .sort(),
  ).toEqual([
    "2027-05-10T10:00:00.000Z",
    "2027-05-10T10:01:00.000Z",
    "2027-05-10T10:02:00.000Z",
  ]);
});

test("an error with no data leaves the task running", async () => {
  await startInBackground(1);
  await runLocationTasks({ error: { code: 0, message: "kCLErrorDomain" } });
  await driver.deliverLocationAfter(MINUTE_MS);

  expect(driver.listServerFixes()).toHaveLength(2);
});

test("a background launch on a locked phone uploads before its task ends", async () => {
  await startInBackground(1);
  phoneState.lockState = "locked";
  await Promise.all([
    driver.restart("background"),
    driver.deliverLocationAfter(MINUTE_MS),
  ]);

  expect(driver.listServerFixes()).toHaveLength(2);
});

test("a task ends within Android's 15 s when the server never answers", async () => {
  await startInBackground(1);
  driver.server.setBehaviour("timeout");
  const onTaskEnd = jest.fn();
  driver.deliverLocationAfter(MINUTE_MS).then(onTaskEnd);
  await jest.advanceTimersByTimeAsync(11 * SECOND_MS);

  expect(onTaskEnd).toHaveBeenCalled();
});

test("when the keychain throws during a task, the fix is queued and nobody is signed out", async () => {
  await startInBackground(1);
  phoneState.lockState = "beforeFirstUnlock";
  await driver.restart("background");
  await driver.deliverLocationAfter(MINUTE_MS);

  expect(driver.services.outbox.store.getState().summary.queuedCount).toBe(1);
  expect(driver.services.session.getUser().id).toBe("lea");

  phoneState.lockState = "locked";
  await driver.deliverLocationAfter(MINUTE_MS);
  expect(driver.listServerFixes()).toHaveLength(3);
});

test("two offline sessions, a restart and a late callback leave no task, no late fix and true stop times", async () => {
  driver.server.setBehaviour("offline");
  for (const intervalMin of [1, 5]) {
    await driver.startSession(intervalMin);
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    await driver.services.tracker.stop();
  }
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  driver.server.setBehaviour("ok");
  await driver.restart("background");
  phoneState.optionsByTaskName.set(TASK_NAME, {});
  await driver.deliverLocationAfter(MINUTE_MS);

  expect(driver.getTaskOptions()).toBeUndefined();
  expect(driver.listServerFixes()).toHaveLength(2);
  expect([...driver.server.records.session.values()]).toMatchObject([
    { stoppedAt: "2027-05-10T10:00:30.000Z" },
    { stoppedAt: "2027-05-10T10:01:00.000Z" },
  ]);
});

test("the next foreground registers a task that the system dropped", async () => {
  await startInBackground(5);
  phoneState.optionsByTaskName.clear();
  await driver.setAppState("active");

  expect(driver.getTaskOptions().timeInterval).toBe(5 * MINUTE_MS);
});

test("Stop succeeds when the system has already dropped the task", async () => {
  await driver.startSession(1);
  phoneState.optionsByTaskName.clear();

  await expect(driver.services.tracker.stop()).resolves.toBeUndefined();
});

describe("a battery that reaches 15% in the background", () => {
  beforeEach(async () => {
    await startInBackground(1);
    phoneState.batteryLevel = 0.15;
    for (let minute = 1; minute <= 15; minute += 1)
      await driver.deliverLocationAfter(MINUTE_MS);
  });

  test("forces the interval while the task keeps running", () => {
    expect(driver.getServerSession().intervalMin).toBe(15);
    expect(
      driver.listServerFixes().map((fix) => fix.recordedAt.slice(11, 16)),
    ).toEqual(["10:00", "10:01", "10:15"]);
  });

  test("is reported with the fix that noticed it", () => {
    expect(driver.listServerFixes()[1].batteryPct).toBe(15);
  });

  test("slows the system's updates by the next foreground", async () => {
    await driver.setAppState("active");

    expect(driver.getTaskOptions().timeInterval).toBe(15 * MINUTE_MS);
  });

  test("returns to the chosen interval above 20%", async () => {
    phoneState.batteryLevel = 0.21;
    await driver.deliverLocationAfter(15 * MINUTE_MS);

    expect(driver.getServerSession().intervalMin).toBe(1);
  });

  test("never promises the server more fixes than the system delivers", async () => {
    await driver.setAppState("active");
    await driver.setAppState("background");
    phoneState.batteryLevel = 0.4;
    await driver.deliverLocationAfter(15 * MINUTE_MS);

    expect(driver.getServerSession().intervalMin * MINUTE_MS).toBe(
      driver.getTaskOptions().timeInterval,
    );
  });
});
