import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";
import fc from "fast-check";
import { startTestServer } from "../support/startTestServer.js";
import { createFix, startSession } from "../support/tracking.js";
import { applyByteEdits, byteEdits } from "./support/byteEdits.js";
import { edgeJson } from "./support/edgeValues.js";
import { getRunOptions } from "./support/getRunOptions.js";
import { listKeyPaths, mutateJson } from "./support/mutateJson.js";

const CLOSE_INVALID_UTF8 = 1007;
const CLOSE_TOO_LARGE = 1009;
const EXPECTED_OUTCOMES = [
  "fix.result",
  "invalid",
  "not_found",
  CLOSE_INVALID_UTF8,
  CLOSE_TOO_LARGE,
];

const server = await startTestServer();
after(server.stop);
const { traveller, createMember } = await server.createOrganisation();
const session = await startSession(traveller, Date.now());
const otherSession = await startSession(await createMember(), Date.now());

const createFixFrame = () => ({
  type: "fix",
  data: createFix(Date.now(), { sessionId: session.id }),
});

/** Resolves to the reply's type, its error code, or the close code. */
async function sendFrameText(text) {
  const { socket } = await traveller.openSocket();
  socket.send(text, { binary: false });
  const [reply] = await Promise.race([
    once(socket, "message"),
    once(socket, "close"),
  ]);
  socket.terminate();
  if (!Buffer.isBuffer(reply)) return reply;
  const { type, data } = JSON.parse(reply);
  return type === "error" ? data.code : type;
}

async function assertExpectedOutcome(text) {
  const outcome = await sendFrameText(text);
  assert.ok(EXPECTED_OUTCOMES.includes(outcome), `outcome is ${outcome}`);
}

test("a frame with a mutated field gets a reply or a close code", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...listKeyPaths(createFixFrame())),
      edgeJson,
      (keyPath, json) =>
        assertExpectedOutcome(mutateJson(createFixFrame(), keyPath, json)),
    ),
    getRunOptions(60),
  ));

test("a frame with mutated bytes gets a reply or a close code", () =>
  fc.assert(
    fc.asyncProperty(byteEdits, (edits) =>
      assertExpectedOutcome(
        applyByteEdits(JSON.stringify(createFixFrame()), edits),
      ),
    ),
    getRunOptions(30),
  ));

test("a frame for another traveller's session gets not_found", async () => {
  const frame = createFixFrame();
  frame.data.sessionId = otherSession.id;
  assert.equal(await sendFrameText(JSON.stringify(frame)), "not_found");
});

test("a mutated fix does not fail the uploads that share its statement", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...listKeyPaths(createFix(0))),
      edgeJson,
      async (keyPath, json) => {
        const body = `{"fixes":[${mutateJson(createFix(Date.now()), keyPath, json)}]}`;
        const postValidFix = () =>
          otherSession.postFixes([createFix(Date.now())]);

        // The first upload occupies the writer, so that the next two are grouped.
        const [first, mutated, last] = await Promise.all([
          postValidFix(),
          traveller.post(`${session.path}/fixes`, body, {
            "Content-Type": "application/json",
          }),
          postValidFix(),
        ]);

        assert.equal(mutated.status, 200);
        assert.equal(first.body.accepted.length, 1);
        assert.equal(last.body.accepted.length, 1);
      },
    ),
    getRunOptions(40),
  ));
