import { MINUTE_MS } from "@portolan/rules/durations.js";
import { createAppDriver } from "../../../test/app/createAppDriver";
import { SLOW_REPLY_MS } from "../../../test/app/createMemoryServer";
import { advanceTime } from "../../../test/app/fakeTimers";
import { buildItem } from "../../../test/app/outboxItems";

jest.useFakeTimers();

let driver;
beforeEach(async () => {
  driver = await createAppDriver();
  await driver.enqueue(buildItem.sessionStart("trip"));
  driver.server.requests.length = 0;
});

const buildFixes = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildItem.fix("trip", `fix${index + 1}`),
  );

test("items leave in order of urgency, with older fixes in batches", async () => {
  await driver.enqueue(
    buildItem.report("report"),
    buildItem.photo("report"),
    ...buildFixes(600),
    buildItem.sessionChange("trip", { intervalMin: 5 }),
    buildItem.rollCallAnswer("answer"),
    buildItem.message("help"),
  );
  expect(
    driver.listWrites().map(({ path, body }) => body.fixes?.length ?? path),
  ).toEqual([
    "/cases/case/messages",
    "/roll-calls/rollCall/answers",
    "/sessions/trip",
    1,
    "/reports",
    500,
    99,
    "/reports/report/photo",
  ]);
});

test("when only two requests get through, they are the message and the newest fix", async () => {
  await driver.setPhoneState({ isAirplaneMode: true });
  await driver.enqueue(...buildFixes(600));
  await driver.enqueue(buildItem.message("help"));
  driver.server.setBehaviour(() =>
    driver.listWrites().length < 2 ? "ok" : "offline",
  );
  await driver.setPhoneState({ isAirplaneMode: false });

  expect([...driver.server.records.message.keys()]).toEqual(["help"]);
  expect([...driver.server.records.fix.keys()]).toEqual(["fix600"]);
});

test.each([
  ["photo", ({ method }) => method === "PUT"],
  ["backlog", ({ body }) => body?.fixes?.length > 1],
])("a hung %s holds up no new message or fix", async (name, isHung) => {
  driver.server.setBehaviour((request) => (isHung(request) ? "timeout" : "ok"));
  await driver.enqueue(
    buildItem.report("report"),
    buildItem.photo("report"),
    ...buildFixes(3),
  );
  await driver.enqueue(buildItem.message("help"), buildItem.fix("trip", "new"));

  expect(driver.server.records.message.has("help")).toBe(true);
  expect(driver.server.records.fix.has("new")).toBe(true);
});

test("a new message retries the earlier ones at once, in order", async () => {
  await driver.enqueueDuring("unavailable", buildItem.message("first"));
  await driver.enqueue(buildItem.message("second"));
  expect([...driver.server.records.message.keys()]).toEqual([
    "first",
    "second",
  ]);
});

test("a session's stop waits behind its earlier change", async () => {
  driver.server.setBehaviour(({ body }) =>
    body?.intervalMin ? "unavailable" : "ok",
  );
  await driver.enqueue(
    buildItem.sessionChange("trip", { intervalMin: 5 }),
    buildItem.sessionChange("trip", { stoppedAt: new Date() }),
  );
  expect(driver.server.records.session.get("trip").status).toBe("active");
});

test("fixes wait for their session's start", async () => {
  await driver.enqueueDuring("unavailable", buildItem.sessionStart("next"));
  await driver.enqueue(buildItem.fix("next"));
  await advanceTime(MINUTE_MS);
  expect(driver.listWrites().map(({ path }) => path)).toEqual([
    "/sessions/next",
    "/sessions/next",
    "/sessions/next/fixes",
  ]);
});

test("a batch leaves out the fixes whose consent is still queued", async () => {
  driver.server.setBehaviour(({ method }) =>
    method === "PUT" ? "unavailable" : "ok",
  );
  await driver.enqueue(
    buildItem.fix("trip", "beforeConsent"),
    { ...buildItem.sessionChange("trip", {}), id: "consent" },
    ...buildFixes(2).map((fix) => ({ ...fix, parentId: "consent" })),
  );
  expect([...driver.server.records.fix.keys()]).toEqual(["beforeConsent"]);
});

test("a report that keeps failing holds up no other report", async () => {
  driver.server.setBehaviour(({ body }) =>
    body?.id === "first" ? "internal" : "ok",
  );
  await driver.enqueue(buildItem.report("first"), buildItem.report("second"));
  expect([...driver.server.records.report.keys()]).toEqual(["second"]);
});

test("exactly the acknowledged fixes leave a backlog that keeps growing", async () => {
  const fixes = buildFixes(7510);
  driver.server.setBehaviour("slow");
  await driver.enqueue(...fixes.slice(0, 7500));
  for (const fix of fixes.slice(7500)) {
    await advanceTime(1.5 * SLOW_REPLY_MS);
    await driver.enqueue(fix);
  }
  driver.server.setBehaviour("offline");
  await advanceTime(SLOW_REPLY_MS);

  const expectedIds = fixes
    .map((fix) => fix.payload.id)
    .filter((id) => !driver.server.records.fix.has(id));
  expect(driver.server.records.fix.size).toBeGreaterThan(500);
  expect(expectedIds.length).toBeGreaterThan(500);
  expect(driver.listRows().map(({ id }) => id)).toEqual(expectedIds);
});
