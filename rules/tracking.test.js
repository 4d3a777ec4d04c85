import assert from "node:assert/strict";
import { test } from "node:test";
import { isBatteryLow, isIntervalForced, isStale } from "./tracking.js";

const toDate = (time) => new Date(`2027-03-01T${time}Z`);

test("a session is stale only after more than three intervals", () => {
  const session = { intervalMin: 5, lastFix: { recordedAt: toDate("10:00") } };
  assert.equal(isStale(session, toDate("10:15:00.000")), false);
  assert.equal(isStale(session, toDate("10:15:00.001")), true);
});

test("a session with no fix counts its silence from its start", () => {
  const session = { intervalMin: 1, startedAt: toDate("10:00"), lastFix: null };
  assert.equal(isStale(session, toDate("10:03")), false);
  assert.equal(isStale(session, toDate("10:04")), true);
});

test("the battery is low at 15% or less, and an unknown level is not low", () => {
  assert.deepEqual([0, 15, 16, null].map(isBatteryLow), [
    true,
    true,
    false,
    false,
  ]);
});

test("the interval is forced from 15% until the battery is above 20%", () => {
  assert.equal(isIntervalForced(16, false), false);
  assert.equal(isIntervalForced(15, false), true);
  assert.equal(isIntervalForced(20, true), true);
  assert.equal(isIntervalForced(21, true), false);
});
