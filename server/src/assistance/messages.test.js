import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import {
  createMessage,
  getCase,
  insertMessages,
  listMessages,
  NAIROBI,
  openCase,
  postMessage,
} from "../../../test/support/cases.js";
import { startTestServer } from "../../../test/support/startTestServer.js";

const server = await startTestServer();
after(server.stop);

let organisation, traveller, operator;
beforeEach(async () => {
  organisation = await server.createOrganisation();
  ({ traveller, operator } = organisation);
});

test("the first message opens a case with its position", async () => {
  await openCase(traveller, NAIROBI);
  const [{ status, lat, lng }] = (await operator.get("/cases")).body.items;
  assert.deepEqual({ status, lat, lng }, { status: "open", ...NAIROBI });
});

test("a call ping needs no text, position or battery level", async () => {
  const caseId = await openCase(traveller, { kind: "call", text: undefined });
  const { lastMessage, lat } = await getCase(operator, caseId);
  assert.deepEqual([lastMessage.kind, lat], ["call", null]);
});

test("a shared position is also a fix with no session", async () => {
  await openCase(traveller, NAIROBI);
  const fixes = await server.db.queryRows(
    "SELECT session_id, lat, lng FROM location_fixes WHERE user_id = $1",
    [traveller.id],
  );
  assert.deepEqual(fixes, [{ sessionId: null, ...NAIROBI }]);
});

test("concurrent first messages under different ids share one case", async () => {
  const caseIds = await Promise.all([1, 2, 3].map(() => openCase(traveller)));
  assert.equal(new Set(caseIds).size, 1);
  assert.equal((await listMessages(operator, caseIds[0])).length, 3);
});

test("concurrent repeats store one message and get the same reply", async () => {
  const [caseId, message] = [randomUUID(), createMessage()];
  const replies = await Promise.all(
    [1, 2].map(() => postMessage(traveller, caseId, message)),
  );
  assert.deepEqual(replies[1].body, replies[0].body);
  assert.deepEqual(await listMessages(operator, caseId), [replies[0].body]);
});

test("a repeat is acknowledged after assistance leaves the plan", async () => {
  const message = createMessage();
  const caseId = await openCase(traveller, message);
  await server.db.query(
    "UPDATE users SET feature_assistance = false WHERE id = $1",
    [traveller.id],
  );
  assert.equal((await postMessage(traveller, caseId, message)).status, 200);
});

test("another sender's message id gets 404 and opens no case", async () => {
  const message = createMessage();
  await openCase(traveller, message);
  const other = await organisation.createMember();
  assert.equal((await postMessage(other, randomUUID(), message)).status, 404);
  assert.deepEqual((await other.get("/cases")).body.items, []);
});

test("another traveller's case id gets 404 despite an unclosed case", async () => {
  const otherCaseId = await openCase(await organisation.createMember());
  await openCase(traveller);
  assert.equal((await postMessage(traveller, otherCaseId)).status, 404);
});

test("a new message reopens a closed case, unassigned", async () => {
  const caseId = await openCase(traveller);
  await operator.post(`/cases/${caseId}/assign`);
  await operator.post(`/cases/${caseId}/close`, { outcome: "Resolved" });
  await postMessage(traveller, caseId);
  const { status, assignedTo, outcome } = await getCase(operator, caseId);
  assert.deepEqual([status, assignedTo, outcome], ["open", null, null]);
});

test("a repeat does not reopen a closed case", async () => {
  const message = createMessage();
  const caseId = await openCase(traveller, message);
  await operator.post(`/cases/${caseId}/close`);
  await postMessage(traveller, caseId, message);
  assert.equal((await getCase(operator, caseId)).status, "closed");
});

test("a message to a closed case joins the unclosed one", async () => {
  const closedCaseId = await openCase(traveller);
  await operator.post(`/cases/${closedCaseId}/close`);
  const unclosedCaseId = await openCase(traveller);
  const { body } = await postMessage(traveller, closedCaseId);
  assert.equal(body.caseId, unclosedCaseId);
});

test("the pin is the newest position by recordedAt, not by arrival", async () => {
  const createTimestamp = (minute) => `2020-01-01T10:0${minute}:00Z`;
  const caseId = await openCase(traveller, {
    ...NAIROBI,
    recordedAt: createTimestamp(0),
  });
  await postMessage(traveller, caseId, {
    lat: 2,
    lng: 2,
    recordedAt: createTimestamp(2),
  });
  await postMessage(traveller, caseId, {
    lat: 1,
    lng: 1,
    recordedAt: createTimestamp(1),
  });
  await postMessage(traveller, caseId);
  assert.equal((await getCase(operator, caseId)).lat, 2);
});

test("a time in the future is stored as the time of arrival", async () => {
  const sentAt = "2999-01-01T00:00:00Z";
  const caseId = await openCase(traveller, { ...NAIROBI, sentAt });
  const [stored] = await listMessages(traveller, caseId);
  assert.equal(stored.sentAt, stored.receivedAt);
  assert.equal(stored.recordedAt, stored.receivedAt);
});

for (const [name, fields, expectedField] of [
  ["blank text", { text: " \n" }, "text"],
  ["4,001 characters", { text: "a".repeat(4001) }, "text"],
  ["a NUL byte", { text: "a\0" }, "text"],
  ["text on a call", { kind: "call" }, "text"],
  ["lng without lat", { lng: 36 }, "lat"],
  ["kind position and no position", { kind: "position", text: null }, "lat"],
]) {
  test(`a message with ${name} gets an error on ${expectedField}`, async () => {
    const { body } = await postMessage(traveller, randomUUID(), fields);
    assert.deepEqual(Object.keys(body.error.fields), [expectedField]);
  });
}

test("a message larger than a NOTIFY payload reaches the operator's socket", async () => {
  const socket = await operator.openSocket();
  const text = "助".repeat(4000);
  await openCase(traveller, { text });
  assert.equal((await socket.waitForFrame("case.message")).text, text);
});

test("case frames reach no other role, traveller or organisation", async () => {
  const { watcher, admin } = organisation;
  const outsiders = [watcher, admin, await organisation.createMember()];
  outsiders.push((await server.createOrganisation()).operator);
  const sockets = await Promise.all(outsiders.map((it) => it.openSocket()));
  const travellerSocket = await traveller.openSocket();
  await openCase(traveller);
  await travellerSocket.waitForFrame("case.status");
  for (const socket of sockets) {
    socket.sendFrame("unknown");
    await socket.waitForFrame("error");
    assert.equal(socket.frames.length, 1);
  }
});

test("messages are paged in order, starting after a given sequence", async () => {
  const caseId = await openCase(traveller);
  await insertMessages(server, caseId, 599);
  const path = `/cases/${caseId}/messages?after=10`;
  const first = (await traveller.get(path)).body;
  const second = (await traveller.get(`${path}&cursor=${first.next}`)).body;
  assert.deepEqual(
    [...first.items, ...second.items].map(({ sequence }) => sequence),
    Array.from({ length: 590 }, (_, index) => index + 11),
  );
});
