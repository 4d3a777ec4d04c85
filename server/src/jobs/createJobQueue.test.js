import assert from "node:assert/strict";
import { after, test } from "node:test";
import { SECOND_MS } from "@portolan/rules/durations.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { waitUntil } from "../../../test/support/waitUntil.js";

const server = await startTestServer();
after(server.stop);

test("a schedule started by two servers runs one job per interval", async () => {
  const secondServer = await server.startSecondInstance();
  for (const { context } of [server, secondServer]) {
    context.jobs.startSchedule("hourly", SECOND_MS);
  }

  const intervals = await waitUntil(async () => {
    const rows = await server.db.queryRows(
      `SELECT count(*) AS job_count FROM pgboss.job
       WHERE name = 'hourly' AND state = 'completed'
       GROUP BY singleton_on, singleton_key LIMIT 2`,
    );
    return rows.length === 2 && rows;
  });
  assert.deepEqual(intervals, [{ jobCount: 1 }, { jobCount: 1 }]);
});
