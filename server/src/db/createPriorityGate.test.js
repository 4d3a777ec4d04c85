import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { createPriorityGate } from "./createPriorityGate.js";

mock.timers.enable({ apis: ["setTimeout"] });

const isSettled = (promise) =>
  Promise.race([promise.then(() => true), setImmediate(false)]);

function startUrgentWork() {
  const gate = createPriorityGate();
  const controls = {};
  const task = gate.runUrgent(
    () =>
      new Promise((resolve, reject) =>
        Object.assign(controls, { resolve, reject }),
      ),
  );
  return { ...controls, task, bulkWait: gate.waitForUrgentWork() };
}

test("bulk work waits until urgent work finishes", async () => {
  const { resolve, bulkWait } = startUrgentWork();
  assert.equal(await isSettled(bulkWait), false);
  resolve();
  assert.equal(await isSettled(bulkWait), true);
});

test("a failure of urgent work reaches its caller only", async () => {
  const { reject, task, bulkWait } = startUrgentWork();
  reject(new Error("refused"));
  await assert.rejects(task, /refused/);
  assert.equal(await isSettled(bulkWait), true);
});

test("urgent work that hangs delays bulk work by 250 ms", async () => {
  const { bulkWait } = startUrgentWork();
  mock.timers.tick(250);
  assert.equal(await isSettled(bulkWait), true);
});
