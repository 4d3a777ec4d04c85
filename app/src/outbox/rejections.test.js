import { HOUR_MS } from "@portolan/rules/durations.js";
import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";
import { buildItem } from "../../../test/app/outboxItems";

jest.useFakeTimers();

let driver;
beforeEach(async () => {
  driver = await createAppDriver();
});

test("after replies of 400, 403 and 200, two items are rejected and the third is sent", async () => {
  const behaviourById = { first: "invalid", second: "not_in_plan" };
  driver.server.setBehaviour(({ body }) => behaviourById[body?.id] ?? "ok");
  await driver.enqueue(...["first", "second", "third"].map(buildItem.message));

  expect(driver.listItems()).toMatchObject([
    { id: "first", status: "rejected", errorCode: "invalid" },
    { id: "second", status: "rejected", errorCode: "not_in_plan" },
  ]);
  expect([...driver.server.records.message.keys()]).toEqual(["third"]);
});

test("a rejected item is not retried by itself", async () => {
  await driver.enqueueDuring("forbidden", buildItem.report("report"));
  await driver.restart();
  await advanceTime(HOUR_MS);
  expect(driver.listWrites()).toHaveLength(1);
});

test("a photo shares its report's rejection", async () => {
  await driver.enqueueDuring(
    "forbidden",
    buildItem.report("report"),
    buildItem.photo("report"),
  );
  expect(driver.listItems()[1]).toMatchObject({
    kind: "photo",
    status: "rejected",
    errorCode: "forbidden",
  });
});

test("a fix written after its session was rejected shares the rejection", async () => {
  await driver.enqueueDuring("forbidden", buildItem.sessionStart("trip"));
  await driver.enqueue(buildItem.fix("trip"));
  expect(driver.listItems()[1]).toMatchObject({
    kind: "fix",
    status: "rejected",
  });
});

test("a fix that the server refuses is rejected alone", async () => {
  const invalidFix = buildItem.fix("trip", "invalid");
  invalidFix.payload.lat = 91;
  await driver.enqueue(
    buildItem.sessionStart("trip"),
    buildItem.fix("trip"),
    invalidFix,
    buildItem.fix("trip"),
  );
  expect(driver.listRows()).toMatchObject([
    { id: "invalid", status: "rejected", errorCode: "invalid" },
  ]);
});

test.each(["report", "photo-report"])(
  "retrying %s sends both the report and its photo",
  async (itemId) => {
    await driver.enqueueDuring(
      "forbidden",
      buildItem.report("report"),
      buildItem.photo("report"),
    );
    await driver.services.outbox.retry([itemId]);
    await advanceTime();
    expect(driver.server.records.photo.has("report")).toBe(true);
  },
);

test("discarding a report discards its photo", async () => {
  await driver.enqueueDuring(
    "forbidden",
    buildItem.report("report"),
    buildItem.photo("report"),
  );
  await driver.services.outbox.discard(["report"]);
  expect(driver.listRows()).toEqual([]);
});

test("a rejected handler receives the items and the error code", async () => {
  const handler = jest.fn();
  driver.services.outbox.onRejected("report", handler);
  await driver.enqueueDuring(
    "forbidden",
    buildItem.message("help"),
    buildItem.report("report"),
  );
  expect(handler.mock.calls).toMatchObject([
    [[{ id: "report" }], "forbidden", undefined],
  ]);
});
