import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import {
  followCountries,
  listAlertTitles,
} from "../../../test/support/alerts.js";
import {
  createCapInfo,
  createCapMessage,
} from "../../../test/support/capDocuments.js";
import { runAdminCommand } from "../../../test/support/processes.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { saveFeed } from "../alerts/feeds/queries.js";

const server = await startTestServer();
after(server.stop);
const inputDirectory = await mkdtemp(path.join(tmpdir(), "portolan-cap-"));
after(() => rm(inputDirectory, { recursive: true }));

const runAlertCommand = (...args) =>
  runAdminCommand(server.environment, ["alert", ...args]);

async function writeInputFile(name, content) {
  const filePath = path.join(inputDirectory, name);
  await writeFile(filePath, content);
  return filePath;
}

test("a running server relays an alert that the host publishes, until it is withdrawn", async () => {
  const { traveller } = await server.createOrganisation();
  await followCountries(traveller, "JP");
  const socket = await traveller.openSocket();
  const options =
    "--country jp --category health --severity 2 --title Heat --body Drink";
  const { result } = await runAlertCommand("publish", ...options.split(" "));
  assert.deepEqual(await socket.waitForFrame("alert.new"), {
    ...result,
    orgId: null,
  });

  await runAlertCommand("withdraw", result.id);
  assert.deepEqual(await listAlertTitles(traveller, "/alerts?country=JP"), []);
});

test("import takes a file at any severity and names each skipped one", async () => {
  const minorFile = await writeInputFile(
    "minor.xml",
    createCapMessage({ info: createCapInfo({ severity: "Minor" }) }),
  );
  const testFile = await writeInputFile(
    "test.xml",
    createCapMessage({ status: "Test" }),
  );
  const { result, stderr } = await runAlertCommand(
    "import",
    minorFile,
    testFile,
  );
  assert.deepEqual(result, {
    created: 1,
    updated: 0,
    withdrawn: 0,
    expired: 0,
    skipped: 1,
  });
  assert.equal(stderr, `Skipped ${testFile}: <status> is Test, not Actual\n`);
});

test("import fails when no file is readable", async () => {
  const { exitCode, stderr } = await runAlertCommand(
    "import",
    await writeInputFile("cut.xml", "<alert>"),
  );
  assert.equal(exitCode, 1);
  assert.match(stderr, /cut\.xml: invalid XML: Missing end tag/);
});

test("a feed takes only Severe and Extreme unless told otherwise", async () => {
  const { result } = await runAlertCommand("feed", "add", `${server.url}/feed`);
  assert.equal(result.minSeverity, 3);
});

test("a poll fails with the error of a feed that cannot be read", async () => {
  await saveFeed(server.db, { url: `${server.url}/feed`, minSeverity: 3 });
  const { exitCode, stderr } = await runAlertCommand("feed", "poll");
  assert.deepEqual(
    [exitCode, stderr],
    [1, `${server.url}/feed: download failed: HTTP status 404\n`],
  );
});
