import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import {
  getCase,
  NAIROBI,
  openCase,
  postMessage,
} from "../../../test/support/cases.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { buildLeg, createTrip } from "../../../test/support/trips.js";

const server = await startTestServer();
after(server.stop);

let organisation, traveller, operator;
beforeEach(async () => {
  organisation = await server.createOrganisation();
  ({ traveller, operator } = organisation);
});

async function openCases(caseCount) {
  const caseIds = [];
  for (let index = 0; index < caseCount; index++) {
    caseIds.push(await openCase(await organisation.createMember()));
    server.clock.advance(1);
  }
  return caseIds;
}

async function listCaseIds(query = "") {
  const first = (await operator.get(`/cases?${query}`)).body;
  const rest = first.next
    ? (await operator.get(`/cases?${query}&cursor=${first.next}`)).body.items
    : [];
  return [...first.items, ...rest].map(({ id }) => id);
}

test("the queue lists unanswered cases first, each group oldest first", async () => {
  const [first, second, ...unanswered] = await openCases(4);
  await postMessage(operator, second);
  await postMessage(operator, first);
  assert.deepEqual(await listCaseIds(), [...unanswered, first, second]);
});

test("pages of the queue and of closed cases hold each case once, in order", async () => {
  const caseIds = await openCases(52);
  assert.deepEqual(await listCaseIds(), caseIds);
  await server.db.query(
    "UPDATE cases SET status = 'closed', closed_at = opened_at WHERE org_id = $1",
    [organisation.id],
  );
  assert.deepEqual(await listCaseIds("status=closed"), caseIds.toReversed());
});

test("filters select open, assigned and closed cases", async () => {
  const [open, mine, closed] = await openCases(3);
  await operator.post(`/cases/${mine}/assign`);
  await operator.post(`/cases/${closed}/close`);
  assert.deepEqual(await listCaseIds("status=open"), [open]);
  assert.deepEqual(await listCaseIds(`assignedTo=${operator.id}`), [mine]);
  assert.deepEqual(await listCaseIds("status=closed"), [closed]);
});

test("the counts cover unclosed cases", async () => {
  const [open, mine, closed] = await openCases(3);
  await operator.post(`/cases/${mine}/assign`);
  await operator.post(`/cases/${closed}/close`);
  assert.deepEqual((await operator.get("/cases/counts")).body, {
    all: 2,
    open: 1,
    mine: 1,
    lastQueuedAt: (await getCase(operator, open)).openedAt,
  });
});

test("the waiting time counts from the first message after a reply", async () => {
  const caseId = await openCase(traveller);
  await postMessage(operator, caseId);
  const { body: question } = await postMessage(traveller, caseId);
  server.clock.advance(1);
  await postMessage(traveller, caseId);
  const { waitingSince } = await getCase(operator, caseId);
  assert.equal(waitingSince, question.receivedAt);
});

test("a position alone is unread but does not await an answer", async () => {
  const caseId = await openCase(traveller);
  await postMessage(operator, caseId);
  await operator.post(`/cases/${caseId}/read`, { sequence: 2 });
  const position = { kind: "position", text: null, lat: 1, lng: 1 };
  await postMessage(traveller, caseId, position);
  const { waitingSince, unreadCount } = await getCase(operator, caseId);
  assert.deepEqual([waitingSince, unreadCount.operator], [null, 1]);
});

test("each side's unread count is the other side's messages after its mark", async () => {
  const caseId = await openCase(traveller);
  await postMessage(operator, caseId);
  await postMessage(operator, caseId);
  await postMessage(operator, caseId);
  await traveller.post(`/cases/${caseId}/read`, { sequence: 2 });
  const { unreadCount } = await getCase(traveller, caseId);
  assert.deepEqual(unreadCount, { traveller: 2, operator: 1 });
});

test("a read mark neither passes the last message nor moves back", async () => {
  const caseId = await openCase(traveller);
  await postMessage(traveller, caseId);
  await operator.post(`/cases/${caseId}/read`, { sequence: 99 });
  await operator.post(`/cases/${caseId}/read`, { sequence: 1 });
  assert.equal((await getCase(traveller, caseId)).readSequence.operator, 2);
});

test("the operator list has each operator's number of cases in progress", async () => {
  await operator.post(`/cases/${await openCase(traveller)}/assign`);
  const { items } = (await operator.get("/operators")).body;
  assert.deepEqual(
    items.map(({ id, caseCount }) => [id, caseCount]),
    [[operator.id, 1]],
  );
});

test("an operator's case has the nearest town and the current trip", async () => {
  await createTrip(traveller, [
    buildLeg(server.clock.now(), { city: "Thika" }),
  ]);
  const caseId = await openCase(traveller, NAIROBI);
  const { vicinity, currentTrip } = await getCase(operator, caseId);
  assert.equal(vicinity.town.name, "Nairobi");
  assert.equal(currentTrip.legs[0].city, "Thika");
});

test("a traveller's latest case is the unclosed one, else the last closed", async () => {
  const getLatestCaseId = async () =>
    (await traveller.get("/cases/latest")).body.latestCase.id;
  const closedCaseId = await openCase(traveller);
  await operator.post(`/cases/${closedCaseId}/close`);
  assert.equal(await getLatestCaseId(), closedCaseId);
  const unclosedCaseId = await openCase(traveller);
  assert.equal(await getLatestCaseId(), unclosedCaseId);
});

test("an operator who has not accepted their invitation cannot receive a case", async () => {
  const { body: invited } = await organisation.admin.post("/members", {
    email: "invited.operator@example.com",
    displayName: "Omar Diallo",
    role: "operator",
  });
  const caseId = await openCase(traveller);
  const { items } = (await operator.get("/operators")).body;
  const { status } = await operator.post(`/cases/${caseId}/assign`, {
    assignedTo: invited.id,
  });

  assert.deepEqual(
    items.map(({ id }) => id),
    [operator.id],
  );
  assert.equal(status, 404);
});

for (const status of ["open", "closed"]) {
  test(`${status} cases are searched by the traveller's name`, async () => {
    const tom = await organisation.createMember({ displayName: "Tom Okafor" });
    const caseIds = [await openCase(traveller), await openCase(tom)];
    if (status === "closed") {
      for (const id of caseIds) await operator.post(`/cases/${id}/close`);
    }
    const { body } = await operator.get(`/cases?status=${status}&q=OKAF`);
    assert.deepEqual(
      body.items.map(({ userId }) => userId),
      [tom.id],
    );
  });
}
