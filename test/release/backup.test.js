import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { createTravellerRecords } from "../support/createTravellerRecords.js";
import { startServerProcess } from "../support/processes.js";
import { startTestServer } from "../support/startTestServer.js";
import { createTestDatabase } from "../support/testDatabases.js";

const runProgram = promisify(execFile);

/** Runs the two commands of docs/deploying.md. */
async function copyDatabase(sourceUrl, targetUrl) {
  const directory = await mkdtemp(path.join(tmpdir(), "portolan-backup-"));
  const dumpPath = path.join(directory, "portolan.dump");
  try {
    await runProgram("pg_dump", [
      "--format=custom",
      `--file=${dumpPath}`,
      sourceUrl,
    ]);
    await runProgram("pg_restore", [
      "--no-owner",
      "--single-transaction",
      `--dbname=${targetUrl}`,
      dumpPath,
    ]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

test("a dump restored into a new database serves the same records and photos", async (t) => {
  const original = await startTestServer();
  t.after(original.stop);
  const organisation = await original.createOrganisation();
  const { admin, traveller, operator, watcher } = organisation;
  const { caseId, sessionId, reportId } =
    await createTravellerRecords(organisation);

  const database = await createTestDatabase({ isEmpty: true });
  await copyDatabase(original.environment.DATABASE_URL, database.url);
  const restored = await startServerProcess({
    ...original.environment,
    DATABASE_URL: database.url,
  });
  t.after(() => restored.stop().then(database.drop));

  for (const [reader, route] of [
    [admin, "/members?q=lea"],
    [admin, "/reports"],
    [admin, `/reports/${reportId}/photo`],
    [operator, `/cases/${caseId}/messages`],
    [watcher, `/sessions/${sessionId}/track`],
    [traveller, "/trips"],
  ]) {
    const expected = await reader.get(route);
    const { status, body } = await reader.connectTo(restored.url).get(route);
    assert.deepEqual([route, status, body], [route, 200, expected.body]);
  }
});
