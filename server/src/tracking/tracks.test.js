import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@portolan/rules/durations.js";
import { getBounds, getDistanceM } from "@portolan/rules/geometry.js";
import { MAX_TRACK_POINTS } from "@portolan/rules/tracks.js";
import { NEEDS_EXTERNAL_DATA } from "../../../test/support/externalData.js";
import {
  GPX_FILE_NAMES,
  readGpxTrack,
} from "../../../test/support/readGpxTrack.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { createFix, startSession } from "../../../test/support/tracking.js";
import { insertSharedPosition } from "./insertSharedPosition.js";

const server = await startTestServer();
after(server.stop);
const { clock } = server;

let traveller, watcher, session;
beforeEach(async () => {
  ({ traveller, watcher } = await server.createOrganisation());
  session = await startSession(traveller, clock.now() - 31 * DAY_MS);
});

const createPastFix = (minutes, fields) =>
  createFix(clock.now() - minutes * MINUTE_MS, fields);
const listIds = (records) => records.map((record) => record.id);
const readTrack = async () =>
  (await watcher.get(`${session.path}/track`)).body.items;
const readWatchedSession = async () =>
  (await watcher.get("/sessions")).body.items[0];
const listOpenings = async () =>
  (await traveller.get("/me/track-openings")).body.items;

const insertPastFixes = (fixCount) =>
  server.db.query(
    `INSERT INTO location_fixes (id, user_id, session_id, lat, lng, recorded_at)
     SELECT gen_random_uuid(), $1, $2, sin(age / 50.0), 36 + age / 10000.0,
       $3::timestamptz - age * interval '1 minute'
     FROM generate_series(1, $4) age`,
    [traveller.id, session.id, clock.now(), fixCount],
  );

async function countFixesAfterDays(dayCount) {
  clock.advance(dayCount * DAY_MS);
  await server.runSweeps();
  const { count } = await server.db.queryRow(
    "SELECT count(*) FROM location_fixes WHERE user_id = $1",
    [traveller.id],
  );
  return count;
}

test("a 3,000 m fix between two 10 m fixes makes no spike", async () => {
  const precise = [createPastFix(2), createPastFix(0)];
  const coarse = createPastFix(1, { lat: -1.358, accuracyM: 3000 });
  await session.postFixes([...precise, coarse]);
  assert.deepEqual(listIds(await readTrack()), listIds(precise));
});

test("a track across the antimeridian is 21 km long, with tight bounds", async () => {
  await session.postFixes([
    createPastFix(1, { lat: -16.8, lng: 179.9 }),
    createPastFix(0, { lat: -16.8, lng: -179.9 }),
  ]);
  const track = await readTrack();
  const { west, east } = getBounds(track);
  assert.equal(Math.round(getDistanceM(...track) / 1000), 21);
  assert.deepEqual([west, east], [179.9, -179.9]);
});

test("a track of 43,200 fixes is simplified, and its last point is exact", async () => {
  await insertPastFixes(43_199);
  const lastFix = createPastFix(0, { lat: -1.28641234, lng: 36.81723456 });
  await session.postFixes([lastFix]);
  const track = await readTrack();
  assert.ok(track.length <= MAX_TRACK_POINTS);
  assert.deepEqual(track.at(-1), { ...lastFix, afterGap: false });
});

test("the track names the town and time zone of its last point", async () => {
  await session.postFixes([createPastFix(0)]);
  const { vicinity } = (await watcher.get(`${session.path}/track`)).body;
  assert.deepEqual(
    [vicinity.town.name, vicinity.timeZone],
    ["Nairobi", "Africa/Nairobi"],
  );
});

test("the traveller sees each opening of the track, but not each refresh", async () => {
  await readTrack();
  await readTrack();
  clock.advance(11 * MINUTE_MS);
  await readTrack();
  const watcherNames = (await listOpenings()).map(
    (opening) => opening.watcherName,
  );
  assert.deepEqual(watcherNames, ["Wanda Kamau", "Wanda Kamau"]);
});

test("the traveller can read the track of a stopped session", async () => {
  const fix = createPastFix(1);
  await session.postFixes([fix]);
  await session.update({ stoppedAt: clock.now() });
  const { body } = await traveller.get(`/me${session.path}/track`);
  assert.deepEqual(listIds(body.items), [fix.id]);
});

test("a session is purged 30 days after its stop, with its fixes and openings", async () => {
  await readTrack();
  await insertPastFixes(5001);
  await session.update({ stoppedAt: clock.now() });
  assert.equal(await countFixesAfterDays(29), 5001);
  assert.equal(await countFixesAfterDays(1), 0);
  assert.deepEqual((await traveller.get("/me/sessions")).body.items, []);
  assert.deepEqual(await listOpenings(), []);
});

test("a silent session is neither stopped nor purged", async () => {
  await session.postFixes([createPastFix(0)]);
  assert.equal(await countFixesAfterDays(90), 1);
  assert.equal((await readWatchedSession()).id, session.id);
});

test("a position shared with assistance is purged after 30 days", async () => {
  await insertSharedPosition(server.db, traveller.id, createPastFix(0));
  assert.equal(await countFixesAfterDays(29), 1);
  assert.equal(await countFixesAfterDays(1), 0);
});

test("erasing a user erases their fixes, with or without a session", async () => {
  await session.postFixes([createPastFix(0)]);
  await insertSharedPosition(server.db, traveller.id, createPastFix(0));
  await server.db.query("DELETE FROM users WHERE id = $1", [traveller.id]);
  assert.equal(await countFixesAfterDays(0), 0);
});

/** One fix a minute of the recording, moved so that it starts now. */
function readRecordedFixes(fileName) {
  const points = readGpxTrack(fileName);
  const offsetMs = clock.now() - points[0].time;
  const fixes = [];
  let dueTime = 0;
  for (const { time, lat, lng } of points) {
    if (time < dueTime) continue;
    fixes.push(createFix(time + offsetMs, { lat, lng }));
    dueTime = time + MINUTE_MS;
  }
  return fixes;
}

async function postLiveFixes(fixes) {
  for (const fix of fixes) {
    clock.setTime(fix.recordedAt);
    await session.postFixes([fix]);
  }
}

for (const fileName of GPX_FILE_NAMES) {
  test(`${fileName} replays with an outage`, NEEDS_EXTERNAL_DATA, async () => {
    const fixes = readRecordedFixes(fileName);
    const outageStartIndex = Math.floor(fixes.length / 4);
    const outageEndIndex = Math.floor((fixes.length * 3) / 4);

    await postLiveFixes(fixes.slice(0, outageStartIndex));
    clock.setTime(fixes[outageEndIndex].recordedAt);
    assert.equal((await readWatchedSession()).stale, true);

    await postLiveFixes([fixes[outageEndIndex]]);
    await session.postFixes(fixes.slice(outageStartIndex, outageEndIndex));
    const { lastFix, stale } = await readWatchedSession();
    assert.deepEqual([lastFix, stale], [fixes[outageEndIndex], false]);

    await postLiveFixes(fixes.slice(outageEndIndex + 1));
    assert.deepEqual(listIds(await readTrack()), listIds(fixes));
  });
}
