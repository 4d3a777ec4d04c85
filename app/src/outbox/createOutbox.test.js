import { HOUR_MS, MINUTE_MS } from "@portolan/rules/durations.js";
import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";
import { buildItem } from "../../../test/app/outboxItems";

jest.useFakeTimers();

let driver;
beforeEach(async () => {
  driver = await createAppDriver();
});

test("an acknowledged item stays listed until its handler has finished", async () => {
  let finishHandler;
  driver.services.outbox.onAcknowledged(
    "report",
    () => new Promise((resolve) => (finishHandler = resolve)),
  );
  await driver.enqueue(buildItem.report("report"));
  expect(driver.listItems()).toHaveLength(1);

  finishHandler();
  await advanceTime();
  expect(driver.listItems()).toEqual([]);
});

test("an item enqueued in a transaction that rolls back is never sent", async () => {
  const { database, outbox } = driver.services;
  const transaction = database.transaction(async (tx) => {
    await outbox.enqueue(buildItem.message("help"), tx);
    throw new Error("Rolled back");
  });
  await expect(transaction).rejects.toThrow("Rolled back");
  await advanceTime();
  expect(driver.listWrites()).toEqual([]);
});

test("the store lists fixes as one item and counts every kind", async () => {
  driver.server.setBehaviour("offline");
  await driver.enqueue(
    buildItem.sessionStart("trip"),
    buildItem.fix("trip"),
    buildItem.fix("trip"),
  );
  expect(driver.services.outbox.store.getState()).toMatchObject({
    items: [{ kind: "session" }, { kind: "fix", count: 2 }],
    summary: { countByKind: { session: 1, fix: 2 }, queuedCount: 3 },
  });
});

test("a 401 pauses the queue until its owner signs in again", async () => {
  await driver.enqueueDuring("unauthenticated", buildItem.report("report"));
  await advanceTime(HOUR_MS);
  expect(driver.listRows()).toMatchObject([{ status: "queued", attempts: 0 }]);

  await driver.signIn("lea");
  expect(driver.server.records.report.has("report")).toBe(true);
});

test("the next user neither sees nor sends the previous user's items", async () => {
  driver.server.setBehaviour("offline");
  await driver.enqueue(buildItem.report("report"));
  await driver.signIn("tom");
  driver.server.setBehaviour("ok");
  await driver.restart();

  expect(driver.listItems()).toEqual([]);
  expect(driver.server.records.report.size).toBe(0);

  await driver.signIn("lea");
  expect(driver.server.records.report.get("report").userId).toBe("lea");
});

test("a slow reply for the previous user reaches no handler", async () => {
  const handler = jest.fn();
  driver.services.outbox.onAcknowledged("report", handler);
  driver.server.setBehaviour("slow");
  await driver.enqueue(buildItem.report("report"));
  await driver.signIn("tom");
  await advanceTime(MINUTE_MS);
  expect(handler).not.toHaveBeenCalled();
});

test("an item queued while the keychain throws is sent once it opens", async () => {
  const readKeychain = jest
    .spyOn(driver.device.keychain, "read")
    .mockRejectedValue(new Error("User interaction is not allowed"));
  await driver.restart();
  await driver.enqueue({ ...buildItem.report("report"), ownerId: "lea" });
  expect(driver.listItems()).toMatchObject([{ status: "queued" }]);

  readKeychain.mockRestore();
  await advanceTime(MINUTE_MS);
  expect(driver.server.records.report.has("report")).toBe(true);
});

test("the previous user's hung token renewal holds up no message", async () => {
  const behaviours = ["unauthenticated", "timeout"];
  driver.server.setBehaviour(() => behaviours.shift() ?? "ok");
  await driver.enqueue(buildItem.message("fromLea"));
  await driver.signIn("tom");
  await driver.enqueue(buildItem.message("fromTom"));
  expect([...driver.server.records.message.keys()]).toEqual(["fromTom"]);
});
