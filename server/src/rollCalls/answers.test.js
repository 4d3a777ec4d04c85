import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@portolan/rules/durations.js";
import { listMessages } from "../../../test/support/cases.js";
import {
  buildAnswer,
  buildMark,
  listBoard,
  postAnswer,
  startRollCall,
  waitForRollCallLinks,
} from "../../../test/support/rollCalls.js";
import { startTestServer } from "../../../test/support/startTestServer.js";

const POSITION = { lat: -1.2864, lng: 36.8172 };

const server = await startTestServer();
after(server.stop);

let traveller, watcher, admin, rollCall, path;
beforeEach(async () => {
  server.clock.setTime(new Date());
  ({ traveller, watcher, admin } = await server.createOrganisation());
  rollCall = await startRollCall(watcher, [traveller]);
  path = `/roll-calls/${rollCall.id}`;
});

const sendAnswer = async (status, fields) =>
  (await postAnswer(traveller, rollCall, status, fields)).body;
const sendDelayedAnswer = (status) =>
  sendAnswer(status, { answeredAt: new Date(server.clock.now() - MINUTE_MS) });
const getPerson = async () => (await listBoard(watcher, rollCall))[0];
const getLinkToken = async () =>
  (await waitForRollCallLinks(server, traveller)).token;
const postLinkAnswer = (token, status) =>
  server.anonymous.post(
    "/roll-call-link/answers",
    buildAnswer(status, { token }),
  );

test("an answer can be changed", async () => {
  await sendAnswer("not_there");
  await sendAnswer("safe");
  assert.equal((await getPerson()).status, "safe");
});

test("a delayed older answer is acknowledged and overwrites nothing", async () => {
  await sendAnswer("need_help");
  const reply = await sendDelayedAnswer("safe");
  assert.deepEqual(
    [reply.status, reply.rollCall.status],
    ["safe", "need_help"],
  );
});

test("an answer dated in the future does not block the next one", async () => {
  await sendAnswer("safe", { answeredAt: "2999-01-01T00:00:00Z" });
  server.clock.advance(MINUTE_MS);
  await sendAnswer("need_help", { answeredAt: server.clock.now() });
  assert.equal((await getPerson()).status, "need_help");
});

test("need_help opens a case with the position", async () => {
  const { caseId } = await sendAnswer("need_help", POSITION);
  const [{ text, lat, lng }] = await listMessages(traveller, caseId);
  assert.match(text, /I need help.*Kenya/);
  assert.deepEqual({ lat, lng }, POSITION);
});

test("need_help without assistance notifies only the watchers", async () => {
  await admin.patch(`/members/${traveller.id}`, {
    features: { assistance: false },
  });
  const { caseId, notifiedWatcherCount } = (await sendAnswer("need_help"))
    .rollCall;
  assert.deepEqual([caseId, notifiedWatcherCount], [null, 1]);
  const { subject } = await server.waitForMail(watcher.email);
  assert.equal(subject, "Léa Martin needs help (Kenya)");
});

test("concurrent repeats of need_help escalate once", async () => {
  const id = randomUUID();
  const replies = await Promise.all(
    [1, 2, 3].map(() => sendAnswer("need_help", { id })),
  );
  await server.waitForEmptyMailQueue();
  assert.equal(server.listMail(watcher.email).length, 1);
  assert.equal((await listMessages(traveller, replies[0].caseId)).length, 1);
});

test("a later position reaches the case without a second mail", async () => {
  await sendAnswer("need_help");
  const { caseId } = await sendAnswer("need_help", POSITION);
  await server.waitForEmptyMailQueue();
  const messages = await listMessages(traveller, caseId);
  assert.deepEqual(messages.map(({ kind }) => kind).sort(), [
    "position",
    "text",
  ]);
  assert.equal(server.listMail(watcher.email).length, 1);
});

test("a delayed need_help opens no case after the traveller's newer answer", async () => {
  await sendAnswer("safe");
  assert.equal((await sendDelayedAnswer("need_help")).caseId, null);
});

test("a delayed need_help opens a case despite a watcher's newer mark", async () => {
  await watcher.post(`${path}/marks`, buildMark(traveller, "safe"));
  assert.ok((await sendDelayedAnswer("need_help")).caseId);
});

test("need_help that arrives after the closure still escalates", async () => {
  await watcher.post(`${path}/close`);
  assert.ok((await sendDelayedAnswer("need_help")).caseId);
  assert.match((await server.waitForMail(watcher.email)).subject, /needs help/);
});

test("an answer reaches a watcher on another server process", async () => {
  const { url } = await server.startSecondInstance();
  const socket = await watcher.connectTo(url).openSocket();
  await sendAnswer("need_help");
  assert.deepEqual(await socket.waitForFrame("rollCall.help"), {
    id: rollCall.id,
    displayName: "Léa Martin",
  });
  assert.deepEqual(await socket.waitForFrame("rollCall.update"), {
    id: rollCall.id,
  });
});

test("an answer's position is deleted after 30 days", async () => {
  await sendAnswer("need_help", POSITION);
  assert.equal((await getPerson()).lat, POSITION.lat);
  server.clock.advance(30 * DAY_MS + MINUTE_MS);
  await server.runSweeps();
  const { status, lat } = await getPerson();
  assert.deepEqual([status, lat], ["need_help", null]);
});

test("a mail's link answers without signing in", async () => {
  await postLinkAnswer(await getLinkToken(), "safe");
  const { status, source } = await getPerson();
  assert.deepEqual([status, source], ["safe", "mail"]);
});

test("a mail scanner that fetches every link changes nothing", async () => {
  const { token, urlByStatus } = await waitForRollCallLinks(server, traveller);
  const apiUrl = `${server.url}/roll-call-link?token=${token}&status=safe`;
  for (const url of [...Object.values(urlByStatus), apiUrl]) {
    for (const method of ["HEAD", "GET"]) await fetch(url, { method });
  }
  assert.equal((await getPerson()).status, "waiting");
  assert.equal((await postLinkAnswer(token, "safe")).status, 200);
});

test("a link expires with its roll call", async () => {
  const token = await getLinkToken();
  await watcher.post(`${path}/close`);
  assert.equal((await postLinkAnswer(token, "safe")).status, 404);
});

test("a link expires with its user's deactivation", async () => {
  const token = await getLinkToken();
  await admin.patch(`/members/${traveller.id}`, { active: false });
  assert.equal((await postLinkAnswer(token, "safe")).status, 404);
});

test("a link's token is not an access token", async () => {
  const headers = { Authorization: `Bearer ${await getLinkToken()}` };
  const { status } = await server.anonymous.request(
    "GET",
    "/me",
    undefined,
    headers,
  );
  assert.equal(status, 401);
});

test("an invalid answer names its field", async () => {
  assert.ok((await sendAnswer("waiting")).error.fields.status);
  assert.ok((await sendAnswer("safe", { lat: 1 })).error.fields.lat);
});

test("someone who is no longer a traveller can be marked as needing help", async () => {
  await admin.patch(`/members/${traveller.id}`, { role: "watcher" });
  await watcher.post(`${path}/marks`, buildMark(traveller, "need_help"));
  assert.equal((await getPerson()).status, "need_help");
});
