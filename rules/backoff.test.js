import assert from "node:assert/strict";
import { test } from "node:test";
import { getRemainingDelayMs, getRetryDelayMs } from "./backoff.js";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "./durations.js";

const failedAt = Date.parse("2027-05-10T12:00:00Z");
const item = { attempts: 1, nextTryAt: failedAt + MINUTE_MS };

test("the delay doubles from 60 s and stops at 30 minutes", () => {
  assert.deepEqual(
    [1, 2, 3, 4, 5, 6, 5000].map(
      (attempts) => getRetryDelayMs(attempts) / SECOND_MS,
    ),
    [60, 120, 240, 480, 960, 1800, 1800],
  );
});

test("an item with no nextTryAt is due", () => {
  assert.equal(getRemainingDelayMs({ ...item, nextTryAt: null }, failedAt), 0);
});

test("an item is not due before nextTryAt", () => {
  assert.equal(getRemainingDelayMs(item, item.nextTryAt - 1), 1);
});

test("an item is due after nextTryAt", () => {
  assert.equal(getRemainingDelayMs(item, new Date(failedAt + DAY_MS)), 0);
});

test("setting the clock back does not postpone a retry", () => {
  assert.equal(getRemainingDelayMs(item, failedAt - DAY_MS), 0);
});
