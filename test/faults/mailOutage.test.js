import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { buildReport } from "../support/reports.js";
import { waitUntil } from "../support/waitUntil.js";
import { startDeployment } from "./support/startDeployment.js";
import { startWriteLoad } from "./support/startWriteLoad.js";

const SEVERE_REPORT_COUNT = 5;
const WAIT_OPTIONS = { timeoutMs: 60_000 };

const OUTAGES = {
  "refuses connections": (proxy) => proxy.refuseConnections(),
  "never answers": (proxy) => proxy.silenceConnections(),
};

describe("writes succeed and mail follows once", { concurrency: true }, () => {
  for (const [description, startOutage] of Object.entries(OUTAGES)) {
    test(`when the mail server ${description}`, async (t) => {
      const deployment = await startDeployment(t);
      const { organisation, db, mailProxy, mailCatcher } = deployment;
      const reports = Array.from({ length: SEVERE_REPORT_COUNT }, () =>
        buildReport({ severity: 3 }),
      );

      startOutage(mailProxy);
      for (const report of reports) {
        await organisation.traveller.post("/reports", report);
      }
      await waitUntil(mailProxy.getAcceptedCount);
      const load = await startWriteLoad(t, deployment);
      await load.stop();
      mailProxy.resumeForwarding();
      await waitUntil(
        async () => (await db.query("SELECT FROM queued_mail")).rowCount === 0,
        WAIT_OPTIONS,
      );

      assert.deepEqual(load.listStatuses(), [200]);
      for (const { id } of reports) {
        const mail = mailCatcher.messages.filter(({ text }) =>
          text.includes(id),
        );
        assert.equal(mail.length, 1);
      }
    });
  }
});
