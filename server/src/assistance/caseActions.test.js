import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import {
  createMessage,
  getCase,
  openCase,
  postMessage,
} from "../../../test/support/cases.js";
import { startTestServer } from "../../../test/support/startTestServer.js";

const server = await startTestServer();
after(server.stop);

let organisation, traveller, operator, colleague, caseId;
beforeEach(async () => {
  organisation = await server.createOrganisation();
  ({ traveller, operator } = organisation);
  colleague = await organisation.createMember({
    role: "operator",
    displayName: "Marc Petit",
  });
  caseId = await openCase(traveller);
});

const postAction = (user, action, body) =>
  user.post(`/cases/${caseId}/${action}`, body);

async function getAssignment() {
  const { status, assignedTo } = await getCase(traveller, caseId);
  return [status, assignedTo];
}

test("the first reply assigns the case to its author", async () => {
  await postMessage(operator, caseId);
  await postMessage(colleague, caseId);
  assert.deepEqual(await getAssignment(), ["in_progress", operator.id]);
});

test("of two operators who assign at once, one wins and the other is told who", async () => {
  const replies = await Promise.all(
    [operator, colleague].map((user) => postAction(user, "assign")),
  );
  const [accepted, refused] = replies.sort((a, b) => a.status - b.status);
  assert.deepEqual([accepted.status, refused.status], [200, 409]);
  assert.equal(refused.body.error.assigneeName, accepted.body.assigneeName);
});

test("the traveller's socket is told who took the case", async () => {
  const socket = await traveller.openSocket();
  await postAction(operator, "assign");
  const frame = await socket.waitForFrame("case.status", (it) => it.assignedTo);
  assert.equal(frame.assigneeName, operator.displayName);
});

test("the assignee hands the case over to a colleague", async () => {
  await postAction(operator, "assign");
  await postAction(operator, "assign", { assignedTo: colleague.id });
  assert.deepEqual(await getAssignment(), ["in_progress", colleague.id]);
});

test("the colleague's socket is told who handed the case over", async () => {
  const socket = await colleague.openSocket();
  await postAction(operator, "assign", { assignedTo: colleague.id });
  assert.deepEqual(await socket.waitForFrame("case.handover"), {
    caseId,
    operatorName: operator.displayName,
  });
});

test("a colleague takes over by naming the assignee", async () => {
  await postAction(operator, "assign");
  await postAction(colleague, "assign", { takeOverFrom: operator.id });
  assert.deepEqual(await getAssignment(), ["in_progress", colleague.id]);
});

test("a case is handed only to an operator of the organisation", async () => {
  const foreignOperator = (await server.createOrganisation()).operator;
  for (const { id } of [organisation.watcher, foreignOperator]) {
    const { status } = await postAction(operator, "assign", { assignedTo: id });
    assert.equal(status, 404);
  }
});

test("only the assignee releases a case", async () => {
  await postAction(operator, "assign");
  assert.equal((await postAction(colleague, "release")).status, 409);
  await postAction(operator, "release");
  assert.deepEqual(await getAssignment(), ["open", null]);
});

test("a repeated action adds no event", async () => {
  for (const action of ["assign", "release", "close"]) {
    await postAction(operator, action);
    assert.equal((await postAction(operator, action)).status, 200);
  }
  const { events } = await getCase(traveller, caseId);
  assert.deepEqual(
    events.map(({ type }) => type),
    ["assigned", "released", "closed"],
  );
});

test("closing is refused when the traveller wrote after the last seen message", async () => {
  const { lastMessage } = await getCase(operator, caseId);
  await postMessage(traveller, caseId);
  const { body } = await postAction(operator, "close", {
    lastSeenMessageId: lastMessage.id,
  });
  assert.equal(body.error.reason, "unseen_message");
});

test("a colleague's later reply does not prevent closing", async () => {
  const { lastMessage } = await getCase(operator, caseId);
  await postMessage(colleague, caseId);
  const { body } = await postAction(operator, "close", {
    lastSeenMessageId: lastMessage.id,
    outcome: "Taxi booked",
  });
  assert.deepEqual([body.status, body.outcome], ["closed", "Taxi booked"]);
});

test("a closed case refuses a reply and an assignment", async () => {
  await postAction(operator, "close");
  assert.equal((await postMessage(operator, caseId)).status, 409);
  assert.equal((await postAction(operator, "assign")).status, 409);
});

test("a reply repeated after the case closed is acknowledged", async () => {
  const reply = createMessage();
  await postMessage(operator, caseId, reply);
  await postAction(operator, "close");
  assert.equal((await postMessage(operator, caseId, reply)).status, 200);
});

for (const [change, expectedStatus] of [
  ["active = false", "open"],
  ["role = 'watcher'", "open"],
  ["locale = 'fr'", "in_progress"],
]) {
  test(`setting ${change} on the assignee leaves the case ${expectedStatus}`, async () => {
    await postAction(operator, "assign");
    await server.db.transaction(async (tx) => {
      await tx.query(`UPDATE users SET ${change} WHERE id = $1`, [operator.id]);
      await server.context.access.applyUserChanges(tx, [operator.id]);
    });
    assert.equal((await getCase(colleague, caseId)).status, expectedStatus);
  });
}

test("a repeated note is stored once", async () => {
  const note = createMessage();
  const { body } = await postAction(operator, "notes", note);
  await postAction(operator, "notes", note);
  const { items } = (await colleague.get(`/cases/${caseId}/notes`)).body;
  assert.deepEqual(items, [body]);
});

test("a note reaches the traveller by no route or frame", async () => {
  const travellerSocket = await traveller.openSocket();
  const colleagueSocket = await colleague.openSocket();
  const note = createMessage({ text: "Internal remark" });
  await postAction(operator, "notes", note);
  await colleagueSocket.waitForFrame("case.note");

  const replies = [await postMessage(traveller, caseId, { id: note.id })];
  await travellerSocket.waitForFrame("case.message");
  for (const path of ["", `/${caseId}`, `/${caseId}/messages`]) {
    replies.push(await traveller.get(`/cases${path}`));
  }
  const received = JSON.stringify([replies, travellerSocket.frames]);
  assert.ok(!received.includes(note.text));
});
