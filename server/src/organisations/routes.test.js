import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { DAY_MS } from "@portolan/rules/durations.js";
import {
  createMemberFile,
  importMemberFile,
} from "../../../test/support/memberFiles.js";
import { createOwnPlace, OWN_PLACE } from "../../../test/support/places.js";
import { buildSheet, createSheet } from "../../../test/support/sheets.js";
import { startTestServer } from "../../../test/support/startTestServer.js";

const server = await startTestServer();
after(server.stop);

let admin, traveller;
beforeEach(async () => {
  ({ admin, traveller } = await server.createOrganisation());
});

const changeTraveller = (changes) =>
  admin.patch(`/members/${traveller.id}`, changes);
const listEntries = async () => (await admin.get("/audit-entries")).body.items;

/** The log's actions with their details, oldest first. */
const listChanges = async () =>
  (await listEntries())
    .map(({ action, details }) => [action, details])
    .reverse();

test("a new assistance number reaches open apps", async () => {
  const socket = await traveller.openSocket();
  await admin.patch("/organisation", { assistancePhone: "+44 20 7946 0123" });
  const { organisation } = await socket.waitForFrame("user.update");
  assert.equal(organisation.assistancePhone, "+442079460123");
});

test("an assistance number without a country code is refused", async () => {
  const { body } = await admin.patch("/organisation", {
    assistancePhone: "01 99 00 12 34",
  });
  assert.deepEqual(Object.keys(body.error.fields), ["assistancePhone"]);
});

test("the log says who changed whose role and features", async () => {
  await changeTraveller({ role: "watcher", features: { tracking: false } });
  const [{ actorName, memberName, details }] = await listEntries();
  assert.deepEqual([actorName, memberName], ["Adam Becker", "Léa Martin"]);
  assert.deepEqual(details.changes, [
    { field: "role", from: "traveller", to: "watcher" },
    { field: "tracking", from: true, to: false },
  ]);
});

test("a request that changes nothing is not logged", async () => {
  await changeTraveller({ role: "traveller" });
  await admin.patch("/organisation", { name: admin.organisation.name });
  assert.deepEqual(await listEntries(), []);
});

test("each change to a sheet is logged once", async () => {
  const path = `/sheets/${(await createSheet(admin)).id}`;
  await admin.put(path, buildSheet());
  await admin.put(path, buildSheet({ country: "*" }));
  await admin.delete(path);
  await admin.delete(path);
  assert.deepEqual(await listChanges(), [
    ["sheet.added", { title: "Approved hotels", country: "KE" }],
    ["sheet.updated", { title: "Approved hotels", country: null }],
    ["sheet.deleted", { title: "Approved hotels", country: null }],
  ]);
});

test("each change to a starter sheet's visibility is logged once", async () => {
  const [{ id }] = (await admin.get("/sheets")).body.items;
  for (const hidden of [true, true, false]) {
    await admin.put(`/sheets/${id}/visibility`, { hidden });
  }
  const actions = (await listChanges()).map(([action]) => action);
  assert.deepEqual(actions, ["sheet.hidden", "sheet.shown"]);
});

test("each change to a place is logged once", async () => {
  const path = `/places/${(await createOwnPlace(admin)).id}`;
  await admin.put(path, OWN_PLACE);
  await admin.put(path, { ...OWN_PLACE, name: "Baobab clinic" });
  await admin.delete(path);
  await admin.delete(path);
  assert.deepEqual(await listChanges(), [
    ["place.added", { title: OWN_PLACE.name, country: "KE" }],
    ["place.updated", { title: "Baobab clinic", country: "KE" }],
    ["place.deleted", { title: "Baobab clinic", country: "KE" }],
  ]);
});

test("each change to emergency numbers is logged once", async () => {
  const path = "/emergency-numbers/KE";
  await admin.put(path, { numbers: [{ number: "1199" }] });
  await admin.put(path, { numbers: [{ number: "1199" }] });
  await admin.delete(path);
  await admin.delete(path);
  assert.deepEqual(await listChanges(), [
    ["emergencyNumbers.updated", { country: "KE", numbers: ["1199"] }],
    ["emergencyNumbers.reset", { country: "KE" }],
  ]);
});

test("the log keeps no name or phone of an erased member", async () => {
  await changeTraveller({
    displayName: "Léa Roy",
    phone: "+33639981234",
    active: false,
  });
  await admin.delete(`/members/${traveller.id}`);
  const entries = await listEntries();
  assert.equal(entries[0].action, "member.erased");
  assert.doesNotMatch(JSON.stringify(entries), /Léa|639981234/);
});

test("the log's second page continues the first", async () => {
  await importMemberFile(admin, createMemberFile(51));
  const first = (await admin.get("/audit-entries")).body;
  const second = (await admin.get(`/audit-entries?cursor=${first.next}`)).body;
  assert.deepEqual(
    second.items.map(({ id }) => id),
    [first.items.at(-1).id - 1],
  );
});

test("log entries are deleted after two years", async () => {
  await changeTraveller({ role: "watcher" });
  const entryCounts = [];
  for (const days of [729, 2]) {
    server.clock.advance(days * DAY_MS);
    await server.runSweeps();
    const { rowCount } = await server.db.query(
      "SELECT FROM audit_entries WHERE org_id = $1",
      [admin.orgId],
    );
    entryCounts.push(rowCount);
  }
  assert.deepEqual(entryCounts, [1, 0]);
});
