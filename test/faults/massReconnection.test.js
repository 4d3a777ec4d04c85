import assert from "node:assert/strict";
import { test } from "node:test";
import { publishTestAlert } from "../support/alerts.js";
import { startDeployment } from "./support/startDeployment.js";
import { startWriteLoad } from "./support/startWriteLoad.js";

// Node raises its soft limit on open files to the hard one, at least 4,096 by default.
const SOCKET_COUNT = 2000;
const MEMBERS_PER_BATCH = 50;

async function createMembers(organisation) {
  const members = [];
  while (members.length < SOCKET_COUNT) {
    const batch = Array.from({ length: MEMBERS_PER_BATCH }, () =>
      organisation.createMember(),
    );
    members.push(...(await Promise.all(batch)));
  }
  return members;
}

const openSockets = (members, { url }) =>
  Promise.all(members.map((member) => member.connectTo(url).openSocket()));

test("2,000 sockets reconnect at once, and no write fails meanwhile", async (t) => {
  const deployment = await startDeployment(t, { isDatabaseProxied: false });
  const { organisation, server, db } = deployment;
  const members = await createMembers(organisation);
  await db.query("UPDATE users SET followed_countries = '{KE}'");
  const otherServer = await deployment.addServer();
  const firstClients = await openSockets(members, otherServer);
  const load = await startWriteLoad(t, deployment);

  await otherServer.stop("SIGKILL");
  for (const client of firstClients) await client.waitForClose();
  const clients = await openSockets(members, server);
  const alert = await publishTestAlert(organisation.admin);
  await load.stop();

  for (const client of clients) {
    assert.equal((await client.waitForFrame("alert.new")).id, alert.id);
  }
  assert.deepEqual(load.listStatuses(), [200]);
  await load.assertStoredExactlyOnce();
});
