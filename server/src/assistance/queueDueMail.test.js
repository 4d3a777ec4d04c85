import assert from "node:assert/strict";
import { after, beforeEach, describe, test } from "node:test";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { NAIROBI, openCase, postMessage } from "../../../test/support/cases.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { queueDueMail } from "./queueDueMail.js";

const server = await startTestServer();
after(server.stop);

let traveller, operator, admin, caseId;
beforeEach(async () => {
  await server.db.query("DELETE FROM cases");
  ({ traveller, operator, admin } = await server.createOrganisation());
  caseId = await openCase(traveller, { text: "Robbed", ...NAIROBI });
});

async function sweepAfter(minutes) {
  server.clock.advance(minutes * MINUTE_MS);
  await server.context.sweeps.run("everyMinute");
  await server.waitForEmptyMailQueue();
}

const countMail = (...users) =>
  users.map(({ email }) => server.listMail(email).length);

test("an untaken case is mailed to operators at 2 minutes and admins at 10", async () => {
  await sweepAfter(1);
  assert.deepEqual(countMail(operator, admin), [0, 0]);
  await sweepAfter(1);
  assert.deepEqual(countMail(operator, admin), [1, 0]);
  await sweepAfter(7);
  assert.deepEqual(countMail(operator, admin), [1, 0]);
  await sweepAfter(1);
  assert.deepEqual(countMail(operator, admin), [1, 1]);
});

test("a taken case is not escalated", async () => {
  await operator.post(`/cases/${caseId}/assign`);
  await sweepAfter(10);
  assert.deepEqual(countMail(operator, admin), [0, 0]);
});

test("an untaken case is escalated even when it has been read", async () => {
  await operator.post(`/cases/${caseId}/read`, { sequence: 1 });
  await sweepAfter(2);
  assert.deepEqual(countMail(operator), [1]);
});

describe("a new message in a case in progress", () => {
  beforeEach(async () => {
    await operator.post(`/cases/${caseId}/assign`);
    await postMessage(traveller, caseId);
  });

  test("is mailed to operators at 2 minutes and admins at 10, while unread", async () => {
    await sweepAfter(2);
    assert.deepEqual(countMail(operator, admin), [1, 0]);
    await sweepAfter(8);
    assert.deepEqual(countMail(operator, admin), [1, 1]);
  });

  test("is not escalated once answered", async () => {
    await postMessage(operator, caseId);
    await sweepAfter(10);
    assert.deepEqual(countMail(operator, admin), [0, 0]);
  });

  test("once read, leaves the next message its whole delay", async () => {
    await operator.post(`/cases/${caseId}/read`, { sequence: 2 });
    await sweepAfter(1);
    await postMessage(traveller, caseId);
    await sweepAfter(1);
    assert.deepEqual(countMail(operator), [0]);
  });
});

test("a released case escalates from the time of its release", async () => {
  await operator.post(`/cases/${caseId}/assign`);
  await sweepAfter(30);
  await operator.post(`/cases/${caseId}/release`);
  await sweepAfter(2);
  assert.deepEqual(countMail(operator, admin), [1, 0]);
});

test("replies unread for two minutes give one mail, in the traveller's language", async () => {
  await traveller.patch("/me", { locale: "fr" });
  await postMessage(operator, caseId);
  await postMessage(operator, caseId);
  await sweepAfter(2);
  await sweepAfter(2);
  const subjects = server.listMail(traveller.email).map((it) => it.subject);
  assert.deepEqual(subjects, ["L’assistance vous a répondu"]);
});

test("the reminder counts from the oldest unread reply", async () => {
  await postMessage(operator, caseId);
  await sweepAfter(1);
  await postMessage(operator, caseId);
  await traveller.post(`/cases/${caseId}/read`, { sequence: 2 });
  await sweepAfter(1);
  assert.deepEqual(countMail(traveller), [0]);
  await sweepAfter(1);
  assert.deepEqual(countMail(traveller), [1]);
});

test("the admins' mail dials the traveller", async () => {
  await traveller.patch("/me", { phone: "+33639981234" });
  await sweepAfter(10);
  assert.match(
    server.listMail(admin.email)[0].html,
    /href="tel:\+33639981234"/,
  );
});

test("mail carries no message text or position", async () => {
  await sweepAfter(10);
  await postMessage(operator, caseId, { text: "Stay inside" });
  await sweepAfter(2);
  const mails = [operator, admin, traveller].flatMap(({ email }) =>
    server.listMail(email),
  );
  assert.equal(mails.length, 3);
  assert.doesNotMatch(
    JSON.stringify(mails),
    /Robbed|Stay inside|1\.2864|36\.8172|Nairobi/,
  );
});

test("two processes and a restart give each escalation once", async () => {
  const second = await server.startSecondInstance();
  await server.restart();
  server.clock.advance(10 * MINUTE_MS);
  await Promise.all(
    [server, second].map((it) => queueDueMail(it.context, server.clock.now())),
  );
  await sweepAfter(10);
  assert.deepEqual(countMail(operator, admin), [1, 1]);
});
