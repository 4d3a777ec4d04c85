import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "./durations.js";
import { wrapLongitude } from "./geometry.js";
import { buildTrack, MAX_TRACK_POINTS, splitTrack } from "./tracks.js";

const createFix = (minute, fields) => ({
  minute,
  lat: -1.28,
  lng: 36.81,
  accuracyM: 10,
  recordedAt: minute * MINUTE_MS,
  ...fields,
});
const createCoarseFix = (minute) =>
  createFix(minute, { lat: -1.352, accuracyM: 3000 });
const createFixes = (length, getFields) =>
  Array.from({ length }, (_, minute) => createFix(minute, getFields(minute)));
const listMinutes = (points) => points.map((point) => point.minute);

test("a coarse fix between two precise ones is left out", () => {
  const track = buildTrack([createFix(0), createCoarseFix(1), createFix(2)], 1);
  assert.deepEqual(listMinutes(track), [0, 2]);
});

test("coarse fixes are kept when there are no precise ones", () => {
  const track = buildTrack([0, 1, 2].map(createCoarseFix), 1);
  assert.deepEqual(listMinutes(track), [0, 1, 2]);
});

test("a coarse fix that fills a gap is kept, on an uncertain line", () => {
  const track = buildTrack([createFix(0), createCoarseFix(3), createFix(6)], 1);
  assert.deepEqual(splitTrack(track), [{ points: track, isUncertain: true }]);
  assert.equal(track.length, 3);
});

test("a silence of more than three intervals is a line of its own", () => {
  const fixes = [0, 1, 4, 8, 9].map((minute) => createFix(minute));
  const lines = splitTrack(buildTrack(fixes, 1));
  assert.deepEqual(
    lines.map((line) => [listMinutes(line.points), line.isUncertain]),
    [
      [[0, 1, 4], false],
      [[4, 8], true],
      [[8, 9], false],
    ],
  );
});

test("a zigzag of 43,200 fixes is simplified, and its ends are exact", () => {
  const fixes = createFixes(43_200, (minute) => ({
    lat: (minute % 2) / 100,
    lng: minute / 1000,
  }));
  const track = buildTrack(fixes, 1);
  assert.ok(track.length <= MAX_TRACK_POINTS);
  assert.deepEqual(listMinutes([track[0], track.at(-1)]), [0, 43_199]);
});

test("simplification keeps each gap and adds none", () => {
  const fixes = createFixes(9000, (minute) => ({ lng: minute / 1000 }));
  fixes.splice(4051, 30);
  const gaps = splitTrack(buildTrack(fixes, 1)).filter(
    (line) => line.isUncertain,
  );
  assert.deepEqual(
    gaps.map((gap) => listMinutes(gap.points)),
    [[4050, 4081]],
  );
});

test("simplification keeps a detour next to the antimeridian", () => {
  const fixes = createFixes(9000, (minute) => ({
    lat: minute === 4550 ? -16.7 : -16.8,
    lng: wrapLongitude(175.45 + minute / 1000),
  }));
  assert.ok(listMinutes(buildTrack(fixes, 1)).includes(4550));
});
