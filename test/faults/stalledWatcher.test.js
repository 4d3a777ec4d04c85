import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { publishEvent } from "../../server/src/realtime/publishEvent.js";
import { startDeployment } from "./support/startDeployment.js";
import { startWriteLoad } from "./support/startWriteLoad.js";

// About 17 MB of frames: more than the kernel's buffers and the server's together.
const ROUND_COUNT = 75;
const EVENTS_PER_ROUND = 40;
const FIXES_PER_EVENT = 25;
const FRAME_COUNT = ROUND_COUNT * EVENTS_PER_ROUND * FIXES_PER_EVENT;

const CLOSE_ABNORMAL = 1006;

/** Publishes fixes as a busy server process would, and returns the last one's id. */
async function publishFixRound(db, orgId) {
  let fixId;
  for (let index = 0; index < EVENTS_PER_ROUND; index++) {
    fixId = randomUUID();
    const data = {
      sessionId: randomUUID(),
      id: fixId,
      lat: -1.28,
      lng: 36.81,
      accuracyM: 10,
      batteryPct: 80,
      recordedAt: new Date(),
    };
    const frameText = JSON.stringify({ type: "fix.update", data });
    const frameTexts = Array(FIXES_PER_EVENT).fill(frameText);
    await publishEvent(db, "fixes.stored", { orgId, frameTexts });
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
