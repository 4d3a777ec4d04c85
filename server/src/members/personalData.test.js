import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { getCase, listMessages } from "../../../test/support/cases.js";
import { createTravellerRecords } from "../../../test/support/createTravellerRecords.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { ACTION_SECTIONS, OWN_RECORD_SECTIONS } from "./exportSections.js";

const server = await startTestServer();
after(server.stop);

let admin, traveller, operator, watcher, caseId, reportId;
beforeEach(async () => {
  const organisation = await server.createOrganisation();
  ({ admin, traveller, operator, watcher } = organisation);
  ({ caseId, reportId } = await createTravellerRecords(organisation));
});

const exportData = async (member) => (await member.get("/me/export")).body;
const deactivateMember = ({ id }) =>
  admin.patch(`/members/${id}`, { active: false });

async function eraseMember(member) {
  await deactivateMember(member);
  assert.equal((await admin.delete(`/members/${member.id}`)).status, 200);
}

/** Tables that reference users, directly or through other tables. */
async function listPersonalTables() {
  const rows = await server.db.queryRows(
    `WITH RECURSIVE personal (oid) AS (
       SELECT conrelid FROM pg_constraint WHERE confrelid = 'users'::regclass
       UNION
       SELECT conrelid FROM pg_constraint JOIN personal ON confrelid = personal.oid)
     SELECT oid::regclass::text AS name FROM personal`,
  );
  return rows.map(({ name }) => name);
}

test("the export covers every table that references users", async () => {
  const exportedTables = [OWN_RECORD_SECTIONS, ACTION_SECTIONS]
    .flatMap(Object.values)
    .map(({ table }) => table);
  const missingTables = (await listPersonalTables()).filter(
    (table) => !exportedTables.includes(table),
  );
  assert.deepEqual(missingTables, []);
});

test("a traveller's export has their trips, positions and messages", async () => {
  const { records } = await exportData(traveller);
  assert.equal(records.tripLegs[0].city, "Nairobi");
  assert.equal(records.locationFixes.length, 2);
  assert.deepEqual(records.caseMessages.map(({ text }) => text).sort(), [
    "Need help",
    "Stay where you are",
  ]);
});

test("a traveller's export has their photos", async () => {
  const [{ jpegBase64 }] = (await exportData(traveller)).records.reportPhotos;
  const photo = await admin.get(`/reports/${reportId}/photo`);
  assert.deepEqual(Buffer.from(jpegBase64, "base64"), photo.body);
});

test("an export has no password or token hash", async () => {
  assert.doesNotMatch(
    JSON.stringify(await exportData(traveller)),
    /argon2|Hash"/,
  );
});

test("a traveller's export has no internal case note", async () => {
  const note = { id: randomUUID(), text: "Internal remark" };
  assert.ok((await operator.post(`/cases/${caseId}/notes`, note)).status < 300);
  assert.doesNotMatch(
    JSON.stringify(await exportData(traveller)),
    /Internal remark/,
  );
});

test("an operator's export has nothing of a traveller's case content", async () => {
  const data = await exportData(operator);
  assert.equal(data.actions.caseRepliesSent.length, 1);
  assert.doesNotMatch(JSON.stringify(data), /Need help|Stay where|36\.8172/);
});

test("deactivating a traveller ends their tracking", async () => {
  await deactivateMember(traveller);
  assert.deepEqual((await watcher.get("/sessions")).body.items, []);
});

test("deactivating an operator returns their cases to the queue", async () => {
  await deactivateMember(operator);
  assert.equal((await getCase(traveller, caseId)).status, "open");
});

test("erasing a traveller leaves no row that refers to them", async () => {
  await eraseMember(traveller);
  const pattern = [traveller.id, traveller.email, caseId, reportId].join("|");
  for (const table of ["users", ...(await listPersonalTables())]) {
    const rows = await server.db.queryRows(
      `SELECT * FROM ${table} record WHERE record::text ~ $1`,
      [pattern],
    );
    assert.deepEqual(rows, [], table);
  }
});

test("erasing an operator keeps their replies in the traveller's case", async () => {
  await eraseMember(operator);
  assert.equal((await listMessages(traveller, caseId)).length, 2);
});
