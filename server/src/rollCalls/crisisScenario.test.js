import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import {
  createMemberFile,
  importMemberFile,
} from "../../../test/support/memberFiles.js";
import {
  buildAnswer,
  isRollCallMail,
  postAnswer,
  startRollCall,
  waitForRollCallLinks,
} from "../../../test/support/rollCalls.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { createFix, startSession } from "../../../test/support/tracking.js";
import { buildLeg, createTrip } from "../../../test/support/trips.js";

const server = await startTestServer();
after(server.stop);

const { watcher, admin, createMember } = await server.createOrganisation();
let tracked, scheduled, invited, rollCall;

const createTravellers = (count) =>
  Promise.all(Array.from({ length: count }, () => createMember()));
const getRollCall = async () =>
  (await watcher.get(`/roll-calls/${rollCall.id}`)).body;
const getStatus = async ({ id }) =>
  (await getRollCall()).people.find(({ userId }) => userId === id).status;

async function placeTravellersInKenya() {
  const now = server.clock.now();
  tracked = await createTravellers(3);
  scheduled = await createTravellers(35);
  for (const traveller of tracked) {
    const session = await startSession(traveller, now);
    await session.postFixes([createFix(now)]);
  }
  for (const traveller of [...scheduled, tracked[0]])
    await createTrip(traveller, [buildLeg(now)]);
}

before(async () => {
  await placeTravellersInKenya();
  await importMemberFile(admin, createMemberFile(2000));
  invited = (await admin.get("/members?status=invited")).body.items.slice(0, 2);

  rollCall = await startRollCall(watcher, invited);
  await postAnswer(scheduled[0], rollCall, "safe");
  const offlineAnswerTime = server.clock.now();

  await server.restart(() => server.clock.advance(2 * MINUTE_MS));
  await postAnswer(scheduled[1], rollCall, "not_there", {
    answeredAt: offlineAnswerTime,
  });
  for (const { email } of [...tracked, ...scheduled, ...invited]) {
    await server.waitForMail(email, isRollCallMail);
  }
  const { token } = await waitForRollCallLinks(server, invited[0]);
  await server.anonymous.post(
    "/roll-call-link/answers",
    buildAnswer("need_help", { token }),
  );
});

test("Kenya lists 3 people by tracking and 35 by leg", async () => {
  const { items } = (await watcher.get("/whereabouts?country=KE")).body;
  const countBasis = (basis) =>
    items.filter((person) => person.basis === basis).length;
  assert.deepEqual([countBasis("tracking"), countBasis("leg")], [3, 35]);
});

test("the roll call lists each of the 40 people once", async () => {
  const { people } = await getRollCall();
  const expectedIds = [...tracked, ...scheduled, ...invited].map(
    ({ id }) => id,
  );
  assert.deepEqual(
    people.map(({ userId }) => userId).sort(),
    expectedIds.sort(),
  );
});

test("the 40 mails leave once each, before the remaining invitations", async () => {
  const { messages } = server.mailCatcher;
  const firstIndex = messages.findIndex(isRollCallMail);
  const lastIndex = messages.findLastIndex(isRollCallMail);
  assert.equal(lastIndex - firstIndex + 1, 40);
  assert.ok(firstIndex < 1000, `${firstIndex} of 2,000 invitations left first`);
});

test("an answer given before the restart is kept", async () => {
  assert.equal(await getStatus(scheduled[0]), "safe");
});

test("an answer given offline counts when it arrives", async () => {
  assert.equal(await getStatus(scheduled[1]), "not_there");
});

test("a member who never activated their account answers by mail", async () => {
  assert.equal(await getStatus(invited[0]), "need_help");
});

test("the counts add up to 40", async () => {
  assert.deepEqual((await getRollCall()).counts, {
    total: 40,
    need_help: 1,
    waiting: 37,
    safe: 1,
    not_there: 1,
  });
});
