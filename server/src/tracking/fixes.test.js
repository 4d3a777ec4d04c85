import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { createFix, startSession } from "../../../test/support/tracking.js";
import { waitUntil } from "../../../test/support/waitUntil.js";

const server = await startTestServer();
after(server.stop);

const createPastFix = (minutes, fields) =>
  createFix(server.clock.now() - minutes * MINUTE_MS, fields);
const listIds = (records) => records.map((record) => record.id);

let organisation, watcher, session;
beforeEach(async () => {
  organisation = await server.createOrganisation();
  watcher = organisation.watcher;
  session = await startSession(
    organisation.traveller,
    server.clock.now() - 120 * MINUTE_MS,
  );
});

const readTrack = async () =>
  (await watcher.get(`${session.path}/track`)).body.items;
const readWatchedSession = async () =>
  (await watcher.get("/sessions")).body.items[0];

test("a late fix joins the track but does not move the marker", async () => {
  const socket = await watcher.openSocket();
  const [first, second, third] = [2, 1, 0].map((age) => createPastFix(age));
  for (const fix of [third, first, second]) await session.postFixes([fix]);

  await socket.waitForFrame("track.update");
  assert.deepEqual(socket.listFrames("fix.update"), [
    { sessionId: session.id, ...third },
  ]);
  assert.deepEqual((await readWatchedSession()).lastFix, third);
  assert.deepEqual(listIds(await readTrack()), listIds([first, second, third]));
});

test("a fix from an hour ago leaves the session stale", async () => {
  await session.postFixes([createPastFix(60)]);
  assert.equal((await readWatchedSession()).stale, true);
});

test("fixes from the future keep their order and do not block the next one", async () => {
  const futureFixes = [-118, -119, -120].map((age) => createPastFix(age));
  await session.postFixes(futureFixes);
  server.clock.advance(MINUTE_MS);
  const nextFix = createPastFix(0);
  await session.postFixes([nextFix]);
  assert.deepEqual(
    listIds(await readTrack()),
    listIds([...futureFixes, nextFix]),
  );
});

test("each fix of a request is judged alone", async () => {
  const valid = createPastFix(1, { accuracyM: null, batteryPct: undefined });
  const invalid = createPastFix(2, { lat: 91 });
  const early = createPastFix(126);
  const { body } = await session.postFixes([invalid, valid, null, early]);
  assert.deepEqual(body, {
    accepted: [valid.id],
    rejected: [
      { id: invalid.id, code: "invalid" },
      { id: null, code: "invalid" },
      { id: early.id, code: "outside_session" },
    ],
    status: "active",
  });
});

test("after Stop, fixes from up to five minutes later are still accepted", async () => {
  await session.update({ stoppedAt: createPastFix(30).recordedAt });
  const fixes = [40, 26, 24].map((age) => createPastFix(age));
  assert.deepEqual((await session.postFixes(fixes)).body, {
    accepted: listIds(fixes.slice(0, 2)),
    rejected: [{ id: fixes[2].id, code: "outside_session" }],
    status: "stopped",
    stopReason: "traveller",
  });
});

test("simultaneous repeats of a backlog store each fix once", async () => {
  const fixes = Array.from({ length: 500 }, (_, index) =>
    createPastFix(index / 10),
  );
  const responses = await Promise.all(
    [fixes, fixes.toReversed(), fixes].map(session.postFixes),
  );
  assert.ok(responses.every(({ body }) => body.accepted.length === 500));
  assert.equal((await readTrack()).length, 500);
});

test("more than 500 fixes in a request are refused", async () => {
  const fixes = Array.from({ length: 501 }, () => createPastFix(1));
  assert.equal((await session.postFixes(fixes)).status, 413);
});

test("requests that share a write each get their own outcome and frame", async () => {
  const socket = await watcher.openSocket();
  const sessions = await Promise.all(
    Array.from({ length: 60 }, async () =>
      startSession(await organisation.createMember(), server.clock.now()),
    ),
  );
  // The longest spelling of a number, to fill each NOTIFY payload.
  const longNumber = Math.SQRT2 * 1e-100;
  const fields = { lat: -longNumber, lng: -longNumber, accuracyM: longNumber };
  const fixes = sessions.map(() => createPastFix(0, fields));
  const refusal = watcher.post(`${session.path}/fixes`, { fixes: [fixes[0]] });
  const responses = await Promise.all(
    sessions.map(({ postFixes }, index) => postFixes([fixes[index]])),
  );

  assert.equal((await refusal).status, 403);
  assert.deepEqual(
    responses.flatMap(({ body }) => body.accepted),
    listIds(fixes),
  );
  for (const fix of fixes) {
    await socket.waitForFrame("fix.update", ({ id }) => id === fix.id);
  }
});

test("blocked backlogs hold up neither a live fix nor other requests", async () => {
  const other = await startSession(
    await organisation.createMember(),
    server.clock.now(),
  );
  const createBacklog = () =>
    Array.from({ length: 20 }, () => createPastFix(1));
  let backlogs;
  await server.db.transaction(async (tx) => {
    await tx.query("SELECT FROM tracking_sessions WHERE id = $1 FOR UPDATE", [
      session.id,
    ]);
    backlogs = Array.from({ length: 30 }, () =>
      session.postFixes(createBacklog()),
    );
    await waitUntil(() =>
      server.db.queryRow(
        `SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    );
    assert.equal((await other.postFixes([createPastFix(0)])).status, 200);
    assert.equal((await watcher.get("/sessions")).status, 200);
  });
  assert.ok(
    (await Promise.all(backlogs)).every(({ status }) => status === 200),
  );
});

test("a fix posted to one server reaches a watcher on another", async () => {
  const { url } = await server.startSecondInstance();
  const socket = await watcher.connectTo(url).openSocket();
  const fix = createPastFix(0);
  await session.postFixes([fix]);
  assert.equal((await socket.waitForFrame("fix.update")).id, fix.id);
});

test("a fix reaches no other organisation's watcher", async () => {
  const outsiders = await server.createOrganisation();
  const socket = await outsiders.watcher.openSocket();
  await session.postFixes([createPastFix(0)]);
  await startSession(outsiders.traveller, server.clock.now());
  await socket.waitForFrame("session.update");
  assert.deepEqual(socket.listFrames("fix.update"), []);
});

test("a fix frame is stored like a posted fix", async () => {
  const socket = await organisation.traveller.openSocket();
  const fix = createPastFix(0);
  socket.sendFrame("fix", { sessionId: session.id, ...fix });
  assert.deepEqual((await socket.waitForFrame("fix.result")).accepted, [
    fix.id,
  ]);
  assert.deepEqual((await readWatchedSession()).lastFix, fix);
});

test("a fix frame for a colleague's session is refused", async () => {
  const socket = await (await organisation.createMember()).openSocket();
  socket.sendFrame("fix", { sessionId: session.id, ...createPastFix(0) });
  assert.equal((await socket.waitForFrame("error")).code, "not_found");
});
