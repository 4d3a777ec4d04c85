import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { createFix, startSession } from "../../../test/support/tracking.js";

const server = await startTestServer();
after(server.stop);

const getPastTime = (minutes) =>
  new Date(server.clock.now() - minutes * MINUTE_MS).toISOString();

let traveller, watcher;
beforeEach(async () => {
  ({ traveller, watcher } = await server.createOrganisation());
});

const listWatchedIds = async () =>
  (await watcher.get("/sessions")).body.items.map((session) => session.id);

const updateTraveller = (assignment) =>
  server.db.transaction(async (tx) => {
    await tx.query(`UPDATE users SET ${assignment} WHERE id = $1`, [
      traveller.id,
    ]);
    await server.context.access.applyUserChanges(tx, [traveller.id]);
  });

const findStop = (session) =>
  server.db.queryRow(
    "SELECT stopped_at, stop_reason FROM tracking_sessions WHERE id = $1",
    [session.id],
  );

test("a started session reaches the watcher before it has a fix", async () => {
  const socket = await watcher.openSocket();
  const { id } = await startSession(traveller, getPastTime(0));
  const frame = await socket.waitForFrame("session.update");
  assert.deepEqual([frame.id, frame.lastFix, frame.stale], [id, null, false]);
  assert.deepEqual((await watcher.get("/sessions")).body.items, [frame]);
});

test("a stopped session leaves the watcher's view, with its track", async () => {
  const socket = await watcher.openSocket();
  const session = await startSession(traveller, getPastTime(10));
  await session.update({ stoppedAt: getPastTime(1) });
  assert.deepEqual(await socket.waitForFrame("session.remove"), {
    id: session.id,
  });
  assert.deepEqual(await listWatchedIds(), []);
  assert.equal((await watcher.get(`${session.path}/track`)).status, 404);
});

test("a stopped session never restarts", async () => {
  const session = await startSession(traveller, getPastTime(10));
  const stop = await session.update({ stoppedAt: getPastTime(1) });
  const restart = await session.update({ intervalMin: 5 });
  assert.deepEqual(restart.body, stop.body);
});

test("a stop time before the start still stops the session", async () => {
  const session = await startSession(traveller, getPastTime(10));
  const { body } = await session.update({ stoppedAt: getPastTime(120) });
  assert.equal(body.stoppedAt, body.startedAt);
});

test("a newer session stops the older one", async () => {
  const older = await startSession(traveller, getPastTime(10));
  const newer = await startSession(traveller, getPastTime(5));
  assert.deepEqual(await findStop(older), {
    stoppedAt: new Date(newer.response.body.startedAt),
    stopReason: "replaced",
  });
});

test("the newest of simultaneous starts is the active session", async () => {
  const sessions = await Promise.all(
    [4, 1, 3, 2, 5].map((minutes) =>
      startSession(traveller, getPastTime(minutes)),
    ),
  );
  assert.ok(sessions.every(({ response }) => response.status === 200));
  assert.deepEqual(await listWatchedIds(), [sessions[1].id]);
});

test("a stop that arrives after the next start keeps its true time", async () => {
  const older = await startSession(traveller, getPastTime(30));
  await startSession(traveller, getPastTime(5));
  const stoppedAt = getPastTime(20);
  assert.equal((await older.update({ stoppedAt })).body.stoppedAt, stoppedAt);
});

for (const [assignment, stopReason] of [
  ["feature_secure_trip = false", "not_in_plan"],
  ["active = false", "account_changed"],
  ["role = 'operator'", "account_changed"],
]) {
  test(`${assignment} stops the session as ${stopReason}`, async () => {
    const session = await startSession(traveller, getPastTime(10));
    await updateTraveller(assignment);
    assert.equal((await findStop(session)).stopReason, stopReason);
  });
}

test("the phone is told why the server stopped its session", async () => {
  const socket = await traveller.openSocket();
  await startSession(traveller, getPastTime(10));
  await updateTraveller("feature_secure_trip = false");
  const frame = await socket.waitForFrame(
    "session.status",
    ({ status }) => status === "stopped",
  );
  assert.equal(frame.stopReason, "not_in_plan");
});

test("stopping works without the secureTrip feature", async () => {
  const session = await startSession(traveller, getPastTime(10));
  await updateTraveller("feature_secure_trip = false");
  assert.equal(
    (await session.update({ stoppedAt: getPastTime(1) })).status,
    200,
  );
});

test("signing out stops the session of that device only", async () => {
  const session = await startSession(traveller, getPastTime(10));
  const { email, password } = traveller;
  const login = await server.anonymous.post("/auth/login", { email, password });
  await server.anonymous.post("/auth/logout", undefined, {
    Authorization: `Bearer ${login.body.token}`,
  });
  assert.equal((await findStop(session)).stopReason, null);

  await traveller.post("/auth/logout");
  assert.equal((await findStop(session)).stopReason, "signed_out");
});

test("a session started without tracking stays private until the traveller shares it", async () => {
  await updateTraveller("feature_tracking = false");
  const session = await startSession(traveller, getPastTime(10));
  await updateTraveller("feature_tracking = true");
  await session.update({ intervalMin: 15 });
  assert.deepEqual(await listWatchedIds(), []);

  await session.update({ sharedAt: getPastTime(0) });
  assert.deepEqual(await listWatchedIds(), [session.id]);
});

test("turning tracking off removes the session from an open Console", async () => {
  const socket = await watcher.openSocket();
  const { id } = await startSession(traveller, getPastTime(10));
  await updateTraveller("feature_tracking = false");
  assert.deepEqual(await socket.waitForFrame("session.remove"), { id });
});

test("repeating a consent from before tracking was turned off shares nothing", async () => {
  const sharedAt = getPastTime(10);
  const session = await startSession(traveller, sharedAt, { sharedAt });
  await updateTraveller("feature_tracking = false");
  await updateTraveller("feature_tracking = true");
  assert.equal((await session.update()).body.shared, false);
});

test("a private session stores no fix", async () => {
  const session = await startSession(traveller, getPastTime(10), {
    sharedAt: null,
  });
  const fix = createFix(getPastTime(1));
  const { body } = await session.postFixes([fix]);
  assert.deepEqual(body.rejected, [{ id: fix.id, code: "not_shared" }]);
});

test("without tracking, a stored fix is acknowledged again and a new one is refused", async () => {
  const session = await startSession(traveller, getPastTime(10));
  const fix = createFix(getPastTime(2));
  await session.postFixes([fix]);
  await updateTraveller("feature_tracking = false");
  assert.deepEqual((await session.postFixes([fix])).body.accepted, [fix.id]);
  const refusal = await session.postFixes([fix, createFix(getPastTime(1))]);
  assert.equal(refusal.body.error.code, "not_in_plan");
});
