import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { DAY_MS } from "@portolan/rules/durations.js";
import {
  followCountries,
  listAlertTitles,
} from "../../../../test/support/alerts.js";
import {
  createCapInfo,
  createCapMessage,
  formatCapReferences,
} from "../../../../test/support/capDocuments.js";
import { startTestServer } from "../../../../test/support/startTestServer.js";
import { importCapItems } from "./importCapItems.js";
import { parseCapItems } from "./parseCapItems.js";

const START_TIME = "2031-05-10T12:00:00Z";

const server = await startTestServer();
after(server.stop);
server.clock.setTime(START_TIME);
const { traveller } = await server.createOrganisation();
await followCountries(traveller, "KE");

beforeEach(async () => {
  server.clock.setTime(START_TIME);
  await server.db.query("DELETE FROM alerts; DELETE FROM cap_messages");
});

const ALERT = createCapMessage({
  identifier: "alert",
  sent: "2031-05-10T09:00:00Z",
});
const createUpdate = (infoFields) =>
  createCapMessage({
    identifier: "update",
    sent: "2031-05-10T10:00:00Z",
    msgType: "Update",
    references: formatCapReferences("alert"),
    info: createCapInfo({ headline: "Flood warning extended", ...infoFields }),
  });
const CANCEL = createCapMessage({
  identifier: "cancel",
  sent: "2031-05-10T11:00:00Z",
  msgType: "Cancel",
  references: formatCapReferences("update"),
  info: null,
});

const importMessages = (messages, options = {}) =>
  importCapItems(
    server.context,
    messages.flatMap((xml) => parseCapItems(Buffer.from(xml), "file")),
    options,
  );

const listAlerts = async () => (await traveller.get("/alerts")).body.items;

test("a message becomes a global alert in the country of its geometry", async () => {
  await importMessages([ALERT]);
  const [{ orgId, country, publishedAt }] = await listAlerts();
  assert.deepEqual(
    [orgId, country, publishedAt],
    [null, "KE", "2031-05-10T09:00:00.000Z"],
  );
});

test("a given country overrides the geometry", async () => {
  await importMessages([ALERT], { country: "UG" });
  assert.equal((await listAlerts())[0].country, "UG");
});

test("a message skipped for lack of a country can be imported with one", async () => {
  const message = createCapMessage({
    info: createCapInfo({ area: { areaDesc: "Coast" } }),
  });
  const { skippedItems } = await importMessages([message]);
  assert.match(skippedItems[0].reason, /--country/);
  assert.equal((await importMessages([message], { country: "KE" })).created, 1);
});

test("importing twice changes nothing", async () => {
  await importMessages([ALERT, createUpdate()]);
  const expected = await listAlerts();
  const { skippedItems } = await importMessages([ALERT, createUpdate()]);
  assert.deepEqual(
    skippedItems.map((item) => item.reason),
    ["already imported", "already imported"],
  );
  assert.deepEqual(await listAlerts(), expected);
});

test("two simultaneous imports of a message create one alert", async () => {
  await Promise.all([importMessages([ALERT]), importMessages([ALERT])]);
  assert.equal((await listAlerts()).length, 1);
});

test("an Update replaces the alert under the same id", async () => {
  const socket = await traveller.openSocket();
  await importMessages([ALERT]);
  const { id } = await socket.waitForFrame("alert.new");
  await importMessages([createUpdate()]);
  const updated = await socket.waitForFrame("alert.update");
  assert.deepEqual([updated.id, updated.title], [id, "Flood warning extended"]);
});

test("a Cancel withdraws the alert", async () => {
  const { created, updated, withdrawn } = await importMessages([
    CANCEL,
    createUpdate(),
    ALERT,
  ]);
  assert.deepEqual([created, updated, withdrawn], [1, 1, 1]);
  assert.deepEqual(await listAlerts(), []);
});

test("a message that arrives after its Update does not replace it", async () => {
  await importMessages([createUpdate()]);
  await importMessages([ALERT]);
  assert.deepEqual(await listAlertTitles(traveller), [
    "Flood warning extended",
  ]);
});

test("a Cancel that arrives before the Update it names still ends the alert", async () => {
  for (const message of [ALERT, CANCEL, createUpdate()])
    await importMessages([message]);
  assert.deepEqual(await listAlerts(), []);
});

test("an Update below the minimum severity still lowers a stored alert", async () => {
  await importMessages([ALERT, createUpdate({ severity: "Minor" })], {
    minSeverity: 3,
  });
  assert.equal((await listAlerts())[0].severity, 1);
});

test("an Update that moves to another country leaves the first one", async () => {
  await importMessages([
    ALERT,
    createUpdate({ area: { circle: "0.35,32.58 10" } }),
  ]);
  assert.deepEqual(
    (await listAlerts()).map((alert) => alert.country),
    ["UG"],
  );
});

test("an imported alert is queued for push but not for mail", async () => {
  await importMessages([ALERT]);
  assert.deepEqual(
    await server.db.queryRows("SELECT channel FROM alert_dispatches"),
    [{ channel: "push" }],
  );
});

test("an expired message is counted, and notifies nobody", async () => {
  server.clock.advance(3 * DAY_MS);
  assert.equal((await importMessages([ALERT])).expired, 1);
  assert.deepEqual(
    await server.db.queryRows("SELECT channel FROM alert_dispatches"),
    [],
  );
});

test("an imported alert is purged 30 days after it ends", async () => {
  await importMessages([ALERT]);
  const [{ id }] = await listAlerts();
  const getStatusAt = async (timestamp) => {
    server.clock.setTime(timestamp);
    await server.runSweeps();
    return (await traveller.get(`/alerts/${id}`)).status;
  };
  assert.equal(await getStatusAt("2031-06-12T08:00:00Z"), 200);
  assert.equal(await getStatusAt("2031-06-12T10:00:00Z"), 404);
});
