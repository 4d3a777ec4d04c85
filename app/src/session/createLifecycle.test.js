import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";
import { buildItem } from "../../../test/app/outboxItems";

jest.useFakeTimers();

let driver;
beforeEach(async () => {
  driver = await createAppDriver();
});
afterEach(() => jest.restoreAllMocks());

describe("a session that cannot be read at launch", () => {
  let read;

  beforeEach(async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    read = jest
      .spyOn(driver.device.preferences, "read")
      .mockRejectedValue(new Error("disk I/O error"));
    await driver.restart();
  });

  test("is reported as a storage failure", () => {
    expect(driver.services.storage.store.getState().error.message).toBe(
      "disk I/O error",
    );
  });

  test("is loaded by a retry", async () => {
    read.mockRestore();
    driver.services.lifecycle.retryUserLoad();
    await advanceTime();
    expect(driver.services.storage.store.getState()).toMatchObject({
      ownerId: "lea",
      error: null,
    });
  });
});

test("a background task sends the queue although the database failed at launch", async () => {
  await driver.enqueueDuring("offline", buildItem.report("report-id"));
  jest
    .spyOn(driver.device.database, "getAllAsync")
    .mockRejectedValueOnce(new Error("database is locked"));
  await driver.restart();
  expect(driver.server.listRecords("report")).toEqual([]);

  await driver.platform.runPeriodicTask();
  expect(driver.server.listRecords("report")).toHaveLength(1);
});
