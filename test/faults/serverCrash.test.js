import assert from "node:assert/strict";
import { test } from "node:test";
import { openConsole } from "./support/openConsole.js";
import { startDeployment } from "./support/startDeployment.js";
import { NO_REPLY, startWriteLoad } from "./support/startWriteLoad.js";

test("SIGKILL of one of two servers loses no acknowledged write", async (t) => {
  const deployment = await startDeployment(t);
  const otherServer = await deployment.addServer();
  const liveConsole = openConsole(t, deployment.organisation);
  const servers = [deployment.server, otherServer];
  const load = await startWriteLoad(t, deployment, servers);
  await load.waitForStatus(200);

  await otherServer.stop("SIGKILL");
  await load.waitForStatus(NO_REPLY);
  await load.stop();

  assert.deepEqual(load.listStatuses(), [NO_REPLY, 200]);
  await load.assertStoredExactlyOnce();
  await liveConsole.waitUntilCurrent(load);
});
