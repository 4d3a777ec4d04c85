import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { openConsole } from "./support/openConsole.js";
import { startDeployment } from "./support/startDeployment.js";
import { startWriteLoad } from "./support/startWriteLoad.js";

const OUTAGE_DURATION_MS = 30_000;

const OUTAGES = {
  "refuses connections": (proxy) => proxy.refuseConnections(),
  "never answers": (proxy) => proxy.silenceConnections(),
};

/** A 401 from any of these would sign the traveller out. */
async function assertAuthenticationUnavailable(traveller) {
  const { email, password, refreshToken } = traveller;
  const responses = await Promise.all([
    traveller.get("/health"),
    traveller.get("/me"),
    traveller.post("/auth/refresh", { refreshToken }),
    traveller.post("/auth/login", { email, password }),
  ]);
  for (const { status, body } of responses) {
    assert.deepEqual([status, body.error.code], [503, "unavailable"]);
  }
  await assert.rejects(traveller.openSocket(), /503/);
}

describe("the server answers 503, then recovers", { concurrency: true }, () => {
  for (const [description, startOutage] of Object.entries(OUTAGES)) {
    test(`when the database ${description} for 30 s`, async (t) => {
      const deployment = await startDeployment(t);
      const { organisation, databaseProxy } = deployment;
      const liveConsole = openConsole(t, organisation);
      const load = await startWriteLoad(t, deployment);

      startOutage(databaseProxy);
      await Promise.all([
        load.waitForStatus(503),
        assertAuthenticationUnavailable(organisation.traveller),
        sleep(OUTAGE_DURATION_MS),
      ]);
      databaseProxy.resumeForwarding();
      await load.stop();

      assert.deepEqual(load.listStatuses(), [200, 503]);
      await load.assertStoredExactlyOnce();
      await liveConsole.waitUntilCurrent(load);
    });
  }
});

test("SIGTERM ends a server whose database is away", async (t) => {
  const { server, organisation, databaseProxy } = await startDeployment(t);
  databaseProxy.refuseConnections();
  assert.equal((await organisation.traveller.get("/health")).status, 503);
  assert.equal(await server.stop("SIGTERM"), 0);
});
