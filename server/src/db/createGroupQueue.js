import { setImmediate as waitForImmediate } from "node:timers/promises";
import { ApiError } from "../http/ApiError.js";
import { DatabaseUnavailableError } from "./createDatabase.js";

/**
 * Group commit: items that arrive during one write share the next. The queue
 * uses at most `concurrency` database connections.
 * @param {object} options
 * @param {(items: object[]) => Promise<object[]>} options.writeGroup atomic; one result per item
 * @param {number} options.maxGroupSize
 * @param {number} options.maxWaitingCount an item beyond it is refused with 503
 * @param {number} options.concurrency
 * @returns {(item: object) => Promise<object>} resolves after the item's commit
 */
export function createGroupQueue({
  writeGroup,
  maxGroupSize,
  maxWaitingCount,
  concurrency,
}) {
  const waitingEntries = [];
  let writerCount = 0;

  async function settleEntries(entries) {
    try {
      const results = await writeGroup(entries.map(({ item }) => item));
      // Deferred, so that PostgreSQL writes the next group while these replies are sent.
      setImmediate(() =>
        entries.forEach(({ resolve }, index) => resolve(results[index])),
      );
    } catch (error) {
      if (error instanceof DatabaseUnavailableError) {
        // Each later group would wait for its own connection timeout.
        const failedEntries = [...entries, ...waitingEntries.splice(0)];
        for (const { reject } of failedEntries) reject(error);
      } else if (entries.length === 1) {
        entries[0].reject(error);
      } else {
        // One item failed the shared statement; the others must still succeed.
        for (const entry of entries) await settleEntries([entry]);
      }
    }
  }

  async function drainQueue() {
    writerCount += 1;
    // Requests that were read in the same turn of the event loop join the first group.
    await waitForImmediate();
    while (waitingEntries.length > 0) {
      await settleEntries(waitingEntries.splice(0, maxGroupSize));
    }
    writerCount -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      if (waitingEntries.length >= maxWaitingCount) {
        throw new ApiError("unavailable", "The write queue is full", {
          retryAfterSeconds: 5,
        });
      }
      waitingEntries.push({ item, resolve, reject });
      if (writerCount < concurrency) drainQueue();
    });
}
