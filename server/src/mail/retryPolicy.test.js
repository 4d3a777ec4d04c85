import assert from "node:assert/strict";
import { test } from "node:test";
import { getRetryDelayMs, isQueuePaused } from "./retryPolicy.js";

test("one mail's retry delay grows from zero to 15 minutes", () => {
  assert.deepEqual(
    [0, 1, 2, 2000].map(getRetryDelayMs),
    [0, 5000, 15_000, 900_000],
  );
});

for (const [outageMs, expectedPauseMs] of [
  [0, 2000],
  [60_000, 6000],
  [3_600_000, 30_000],
]) {
  test(`an outage of ${outageMs} ms pauses the queue for ${expectedPauseMs} ms`, () => {
    const outage = {
      startedAt: new Date(0),
      lastAttemptAt: new Date(outageMs),
    };
    const pauseEnd = outageMs + expectedPauseMs;
    assert.equal(isQueuePaused(outage, new Date(pauseEnd - 1)), true);
    assert.equal(isQueuePaused(outage, new Date(pauseEnd)), false);
  });
}
