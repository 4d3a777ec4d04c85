import { MINUTE_MS } from "@portolan/rules/durations.js";
import { createAppDriver } from "../../../test/app/createAppDriver";
import { SLOW_REPLY_MS } from "../../../test/app/createMemoryServer";
import { advanceTime } from "../../../test/app/fakeTimers";
import { buildItem } from "../../../test/app/outboxItems";

jest.useFakeTimers();

let driver;
let server;
beforeEach(async () => {
  driver = await createAppDriver();
  server = driver.server;
  await driver.enqueue(buildItem.sessionStart("trip"));
  server.requests.length = 0;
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
  server.setBehaviour(() =>
    driver.listWrites().length < 2 ? "ok" : "offline",
  );
  await driver.setPhoneState({ isAirplaneMode: false });

  expect([...server.records.message.keys()]).toEqual(["help"]);
  expect([...server.records.fix.keys()]).toEqual(["fix600"]);
});

test.each([
  ["photo", ({ method }) => method === "PUT"],
  ["backlog", ({ body }) => body?.fixes?.length > 1],
])("a hung %s holds up no new message or fix", async (name, isHung) => {
  server.setBehaviour((request) => (isHung(request) ? "timeout" : "ok"));
  await driver.enqueue(
    buildItem.report("report"),
    buildItem.photo("report"),
    ...buildFixes(3),
  );
  await driver.enqueue(buildItem.message("help"), buildItem.fix("trip", "new"));

  expect(server.records.message.has("help")).toBe(true);
  expect(server.records.fix.has("new")).toBe(true);
});

test("a new message retries the earlier ones at once, in order", async () => {
  server.setBehaviour("unavailable");
  await driver.enqueue(buildItem.message("first"));
  server.setBehaviour("ok");
  await driver.enqueue(buildItem.message("second"));
  expect([...server.records.message.keys()]).toEqual(["first", "second"]);
});

test("a session's stop waits behind its earlier change", async () => {
  server.setBehaviour(({ body }) => (body?.intervalMin ? "unavailable" : "ok"));
  await driver.enqueue(
    buildItem.sessionChange("trip", { intervalMin: 5 }),
    buildItem.sessionChange("trip", { stoppedAt: new Date() }),
  );
  expect(server.records.session.get("trip").status).toBe("active");
});

test("fixes wait for their session's start", async () => {
  server.setBehaviour("unavailable");
  await driver.enqueue(buildItem.sessionStart("next"));
  server.setBehaviour("ok");
  await driver.enqueue(buildItem.fix("next"));
  await advanceTime(MINUTE_MS);
  expect(driver.listWrites().map(({ path }) => path)).toEqual([
    "/sessions/next",
    "/sessions/next",
    "/sessions/next/fixes",
  ]);
});

test("a report that keeps failing holds up no other report", async () => {
  server.setBehaviour(({ body }) => (body?.id === "first" ? "internal" : "ok"));
  await driver.enqueue(buildItem.report("first"), buildItem.report("second"));
  expect([...server.records.report.keys()]).toEqual(["second"]);
});

test("exactly the acknowledged fixes leave a backlog that keeps growing", async () => {
  const fixes = buildFixes(7510);
  server.setBehaviour("slow");
  await driver.enqueue(...fixes.slice(0, 7500));
  for (const fix of fixes.slice(7500)) {
    await advanceTime(1.5 * SLOW_REPLY_MS);
    await driver.enqueue(fix);
  }
  server.setBehaviour("offline");
  await advanceTime(SLOW_REPLY_MS);

  const expectedIds = fixes
    .map((fix) => fix.payload.id)
    .filter((id) => !server.records.fix.has(id));
  expect(server.records.fix.size).toBeGreaterThan(500);
  expect(expectedIds.length).toBeGreaterThan(500);
  expect(driver.listRows().map(({ id }) => id)).toEqual(expectedIds);
});
