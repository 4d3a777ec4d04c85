import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createMessage, listMessages } from "../support/cases.js";
import { waitUntil } from "../support/waitUntil.js";
import { openConsole } from "./support/openConsole.js";
import { startDeployment } from "./support/startDeployment.js";
import { startWriteLoad } from "./support/startWriteLoad.js";

const DISCONNECTION_COUNT = 5;

test("closing every database connection loses no acknowledged write", async (t) => {
  const deployment = await startDeployment(t);
  const liveConsole = openConsole(t, deployment.organisation);
  const load = await startWriteLoad(t, deployment);

  for (let index = 0; index < DISCONNECTION_COUNT; index++) {
    await deployment.databaseProxy.dropNextReply(/pg_notify|insertFixes/);
    deployment.databaseProxy.closeConnections();
    await load.waitForStatus(200);
  }
  await load.stop();

  assert.deepEqual(load.listStatuses(), [200, 503]);
  await load.assertStoredExactlyOnce();
  await liveConsole.waitUntilCurrent(load);
});

test("a write whose commit reply is lost is stored once after its repeat", async (t) => {
  const { organisation, databaseProxy } = await startDeployment(t);
  const { traveller } = organisation;
  const caseId = randomUUID();
  const path = `/cases/${caseId}/messages`;

  // The dropped reply can be that of a background job's commit.
  const message = await waitUntil(async () => {
    const attempt = createMessage();
    databaseProxy.dropNextReply(/COMMIT/);
    const { status } = await traveller.post(path, attempt);
    return status === 503 && attempt;
  });
  const repeat = await traveller.post(path, message);

  assert.equal(repeat.status, 200);
  const messages = await listMessages(traveller, caseId);
  assert.equal(messages.filter(({ id }) => id === message.id).length, 1);
});

test("the server survives a lost connection while it completes a job", async (t) => {
  const { server, organisation, db, databaseProxy } = await startDeployment(t);

  const replyDropped = databaseProxy.dropNextReply(/state = 'completed'/);
  await db.query("INSERT INTO pgboss.job (name) VALUES ('everyMinute')");
  await replyDropped;
  await waitUntil(() =>
    server.logEntries.some(({ msg }) => msg === "job state not saved"),
  );

  assert.equal((await organisation.traveller.get("/me")).status, 200);
});
