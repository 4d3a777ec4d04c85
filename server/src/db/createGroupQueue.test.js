import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { DatabaseUnavailableError } from "./createDatabase.js";
import { createGroupQueue } from "./createGroupQueue.js";

const LIMITS = { maxGroupSize: 3, maxWaitingCount: 4, concurrency: 1 };

/** Enqueues the first item, and the others once its write has started. */
async function writeItems([firstItem, ...otherItems], writeGroup) {
  let otherResults;
  const enqueue = createGroupQueue({
    ...LIMITS,
    writeGroup(items) {
      otherResults ??= Promise.allSettled(otherItems.map(enqueue));
      return writeGroup(items);
    },
  });
  const [firstResult] = await Promise.allSettled([enqueue(firstItem)]);
  return [firstResult, ...(await otherResults)];
}

test("items that arrive in one turn of the event loop share a write", async () => {
  const writeGroup = mock.fn(async (items) => items);
  await Promise.all([1, 2].map(createGroupQueue({ ...LIMITS, writeGroup })));
  assert.equal(writeGroup.mock.callCount(), 1);
});

test("items that arrive during a write share the next one", async () => {
  const writeGroup = mock.fn(async (items) => items);
  await writeItems([1, 2, 3, 4, 5], writeGroup);
  const groups = writeGroup.mock.calls.map((call) => call.arguments[0]);
  assert.deepEqual(groups, [[1], [2, 3, 4], [5]]);
});

test("an item that fails its group does not fail the others", async () => {
  const results = await writeItems([1, 2, 3, 4], async (items) => {
    if (items.includes(3)) throw new Error("constraint violation");
    return items;
  });
  assert.deepEqual(
    results.map(({ value, reason }) => value ?? reason.message),
    [1, 2, "constraint violation", 4],
  );
});

test("a full queue refuses with 503", async () => {
  const results = await writeItems([1, 2, 3, 4, 5, 6], async (items) => items);
  assert.deepEqual(
    results.map(({ value, reason }) => value ?? reason.status),
    [1, 2, 3, 4, 5, 503],
  );
});

test("an unavailable database fails the waiting items without another attempt", async () => {
  const writeGroup = mock.fn(async () => {
    throw new DatabaseUnavailableError(new Error("timeout"));
  });
  const results = await writeItems([1, 2, 3, 4, 5], writeGroup);
  assert.ok(results.every(({ status }) => status === "rejected"));
  assert.equal(writeGroup.mock.callCount(), 1);
});
