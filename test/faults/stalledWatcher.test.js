import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { publishEvent } from "../../server/src/realtime/publishEvent.js";
import { startDeployment } from "./support/startDeployment.js";
import { startWriteLoad } from "./support/startWriteLoad.js";

// About 17 MB of frames: more than the kernel's buffers and the server's together.
const ROUND_COUNT = 75;
const EVENTS_PER_ROUND = 20;
const FIXES_PER_EVENT = 50;
const FRAME_COUNT = ROUND_COUNT * EVENTS_PER_ROUND * FIXES_PER_EVENT;

const CLOSE_ABNORMAL = 1006;

/** Publishes fixes as a busy server process would, and returns the last one's id. */
async function publishFixRound(db, orgId) {
  let fixId;
  for (let index = 0; index < EVENTS_PER_ROUND; index++) {
    fixId = randomUUID();
    const fix = [false, randomUUID(), fixId, -1.28, 36.81, 10, 80, new Date()];
    const fixes = Array(FIXES_PER_EVENT).fill(fix);
    await publishEvent(db, "fixes.stored", { orgId, fixes });
  }
  return fixId;
}

test("a watcher that stops reading is disconnected, and affects nobody else", async (t) => {
  const deployment = await startDeployment(t, { isDatabaseProxied: false });
  const { organisation, db } = deployment;
  const load = await startWriteLoad(t, deployment);
  const readingClient = await organisation.watcher.openSocket();
  const stalledClient = await organisation.watcher.openSocket();

  stalledClient.socket.pause();
  for (let index = 0; index < ROUND_COUNT; index++) {
    const lastFixId = await publishFixRound(db, organisation.id);
    await readingClient.waitForFrame(
      "fix.update",
      ({ id }) => id === lastFixId,
    );
  }
  stalledClient.socket.resume();
  await load.stop();

  assert.equal(await stalledClient.waitForClose(), CLOSE_ABNORMAL);
  assert.ok(stalledClient.frames.length < FRAME_COUNT);
  assert.ok(readingClient.frames.length >= FRAME_COUNT);
  assert.deepEqual(load.listStatuses(), [200]);
});
