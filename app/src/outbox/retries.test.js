import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "@portolan/rules/durations.js";
import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";
import { buildItem, PHOTO_BYTES } from "../../../test/app/outboxItems";

jest.useFakeTimers();

let driver;
beforeEach(async () => {
  driver = await createAppDriver();
});

test("the waits are 60, 120, 240, 480, 960, then 1,800 s", async () => {
  const attemptTimes = [];
  driver.server.setBehaviour(({ path }) => {
    if (path === "/reports") attemptTimes.push(Date.now() / SECOND_MS);
    return "offline";
  });
  await driver.enqueue(buildItem.report("report"));
  await advanceTime(2 * HOUR_MS);

  const waits = attemptTimes
    .slice(1)
    .map((it, index) => it - attemptTimes[index]);
  expect(waits.map(Math.round)).toEqual([60, 120, 240, 480, 960, 1800, 1800]);
});

test.each([
  "offline",
  "lostReply",
  "portal",
  "portalForbidden",
  "portalJson",
  "rate_limited",
  "internal",
  "unavailable",
])("an item stays queued after %s", async (behaviour) => {
  driver.server.setBehaviour(behaviour);
  await driver.enqueue(buildItem.report("report"));
  expect(driver.listItems()).toMatchObject([{ status: "queued", attempts: 1 }]);
});

test("a request that hangs times out, and the queue drains with no restart", async () => {
  await driver.enqueueDuring(
    "timeout",
    buildItem.message("help"),
    buildItem.report("report"),
  );
  await advanceTime(2 * MINUTE_MS);
  expect(driver.listRows()).toEqual([]);
});

test("a reconnection during a hung request retries it as soon as it times out", async () => {
  await driver.enqueueDuring("timeout", buildItem.message("help"));
  driver.services.events.emit("networkAvailable");
  await advanceTime(15 * SECOND_MS);
  expect(driver.server.records.message.has("help")).toBe(true);
});

test("a request whose timer was suspended is abandoned by the next task", async () => {
  await driver.enqueueDuring("timeout", buildItem.message("help"));
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await driver.enqueue(buildItem.report("report"));
  expect(driver.listRows()).toEqual([]);
});

test("items are sent although the system reports no network", async () => {
  driver.services.events.emit("networkLost");
  await driver.enqueue(buildItem.report("report"));
  expect(driver.server.records.report.has("report")).toBe(true);
});

test.each([
  ["a launch", () => driver.restart()],
  ["a return to the app", () => driver.setPhoneState({ isForeground: true })],
  ["a reconnection", () => driver.services.events.emit("networkAvailable")],
  ["a reply to another request", () => driver.services.api.get("/me")],
  ["Send now", () => driver.services.outbox.sendNow()],
])("%s ends the wait", async (name, trigger) => {
  await driver.enqueueDuring("offline", buildItem.report("report"));
  await trigger();
  await advanceTime();
  expect(driver.server.records.report.has("report")).toBe(true);
});

test("the periodic task sends what became due while timers were suspended", async () => {
  await driver.enqueueDuring(
    "offline",
    buildItem.report("report"),
    buildItem.photo("report"),
  );
  jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
  await driver.services.platform.runPeriodicTask();
  expect(driver.listRows()).toEqual([]);
});

test("a drain leaves an item that is not due", async () => {
  await driver.enqueueDuring("offline", buildItem.report("report"));
  await driver.services.outbox.drain();
  expect(driver.listWrites()).toHaveLength(1);
});

test("a drain returns at its timeout while a request hangs", async () => {
  driver.server.setBehaviour("timeout");
  await driver.enqueue(buildItem.report("report"));
  const onDrained = jest.fn();
  driver.services.outbox.drain({ timeoutMs: 3000 }).then(onDrained);
  await advanceTime(3000);
  expect(onDrained).toHaveBeenCalled();
});

test("setting the clock back a day does not postpone a retry", async () => {
  await driver.enqueueDuring("offline", buildItem.report("report"));
  await driver.setPhoneState({ clockOffsetMs: -DAY_MS });
  await advanceTime(MINUTE_MS);
  expect(driver.server.records.report.has("report")).toBe(true);
});

test("lost replies and four restarts give one report and one photo", async () => {
  driver.server.setBehaviour("lostReply");
  await driver.enqueue(buildItem.report("report"), buildItem.photo("report"));
  await driver.restart();
  driver.server.setBehaviour(({ method }) =>
    method === "PUT" ? "lostReply" : "ok",
  );
  await driver.restart();
  await driver.restart();
  driver.server.setBehaviour("ok");
  await driver.restart();

  expect([...driver.server.records.report.keys()]).toEqual(["report"]);
  expect([...driver.server.records.photo.values()]).toMatchObject([
    { bytes: PHOTO_BYTES },
  ]);
  expect(driver.listRows()).toEqual([]);
});

test("a full disk does not make a failed request repeat in a loop", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  driver.device.database.sqlite.exec(`
    CREATE TRIGGER failUpdates BEFORE UPDATE ON outboxItems
    BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);
  await driver.enqueueDuring("offline", buildItem.report("report"));
  expect(driver.listWrites()).toHaveLength(1);
  warn.mockRestore();
});
