import { HOUR_MS } from "@portolan/rules/durations.js";
import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";
import { PHOTO_BYTES } from "../../../test/app/outboxItems";
import { DRAFT_KEYS } from "./reports/createReportDraft";
import { OWN_REPORTS_QUERY } from "./reports/reportQueries";

jest.useFakeTimers();

const FIELDS = { category: "theft", severity: 1, description: "Bag snatched" };
const position = { lat: -1.2864, lng: 36.8172 };

let driver;
let server;
beforeEach(async () => {
  driver = await createAppDriver();
  server = driver.server;
});

const getDraft = () => driver.services.reports.draft;
const addPhoto = () => getDraft().setPhoto(Uint8Array.from(PHOTO_BYTES));

function listCachedReports() {
  const { queryClient } = driver.services.serverCache;
  const data = queryClient.getQueryData(OWN_REPORTS_QUERY.queryKey);
  return data?.pages.flatMap((page) => page.items) ?? [];
}

async function submitDraft(fields) {
  await getDraft().submit({ ...FIELDS, position, ...fields });
  await advanceTime();
}

/** Submits a report with a photo that the server refuses, and returns its item. */
async function submitRefusedReport() {
  server.setBehaviour("invalid");
  await addPhoto();
  await submitDraft();
  server.setBehaviour("ok");
  return driver.listItems()[0];
}

test("a draft's photo survives the app being killed", async () => {
  await addPhoto();
  await driver.restart();
  await submitDraft();
  expect(server.listRecords("photo")).toMatchObject([{ bytes: PHOTO_BYTES }]);
});

test("a submitted draft does not come back after a restart", async () => {
  await driver.services.storage.set(DRAFT_KEYS.fields, FIELDS);
  await addPhoto();
  await submitDraft();
  await driver.restart();
  expect(getDraft().hasContent()).toBe(false);
});

test("a draft that cannot be queued whole is kept, and nothing is sent", async () => {
  driver.device.database.sqlite.exec(`
    CREATE TRIGGER failPhotos BEFORE INSERT ON outboxItems WHEN new.kind = 'photo'
    BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);
  await addPhoto();
  await expect(submitDraft()).rejects.toMatchObject({
    message: "database or disk is full",
  });
  await advanceTime();
  expect([getDraft().hasContent(), driver.listWrites()]).toEqual([true, []]);
});

test("a report is in the queue or in the cache at every moment", async () => {
  server.setBehaviour("offline");
  await submitDraft();
  const visibleCounts = [];
  driver.services.outbox.store.subscribe(({ items }) =>
    visibleCounts.push(items.length + listCachedReports().length),
  );
  server.setBehaviour("ok");
  await driver.services.outbox.sendNow();
  await advanceTime();

  expect(driver.listItems()).toEqual([]);
  expect(visibleCounts).not.toContain(0);
});

test("a report sent in the background is listed after an offline restart", async () => {
  await addPhoto();
  await submitDraft();
  server.setBehaviour("offline");
  await driver.restart();
  expect(listCachedReports()).toMatchObject([
    { ...FIELDS, status: "sent", photoPath: expect.any(String) },
  ]);
});

test("a refused photo leaves its report sent", async () => {
  server.setBehaviour(({ method }) => (method === "PUT" ? "too_large" : "ok"));
  await addPhoto();
  await submitDraft();
  expect(listCachedReports()).toMatchObject([{ status: "sent" }]);
  expect(driver.listItems()).toMatchObject([
    { kind: "photo", status: "rejected" },
  ]);
});

test("a correction replaces the rejected report, and keeps its photo and time", async () => {
  const { id, payload } = await submitRefusedReport();
  await advanceTime(HOUR_MS);
  await getDraft().loadRejectedReport(id);
  await submitDraft({ description: "Phone snatched" });

  expect(server.listRecords("report")).toMatchObject([
    { description: "Phone snatched", createdAt: payload.createdAt },
  ]);
  expect(server.listRecords("photo")).toMatchObject([{ bytes: PHOTO_BYTES }]);
  expect(driver.listRows()).toEqual([]);
});

test("an abandoned correction leaves the rejected report in place", async () => {
  const { id } = await submitRefusedReport();
  await getDraft().loadRejectedReport(id);
  await getDraft().clear();
  expect(driver.listItems()[0]).toMatchObject({ id, status: "rejected" });
});
