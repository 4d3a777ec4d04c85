import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import {
  createMemberFile,
  importMemberFile,
} from "../../../test/support/memberFiles.js";
import { startTestServer } from "../../../test/support/startTestServer.js";

const server = await startTestServer();
after(server.stop);

let admin, traveller, createMember;
beforeEach(async () => {
  ({ admin, traveller, createMember } = await server.createOrganisation());
});

const changeMember = ({ id }, changes, actor = admin) =>
  actor.patch(`/members/${id}`, changes);
const getProfile = async (member) => (await member.get("/me")).body;

async function listNames(filter) {
  const { body } = await admin.get(`/members?${new URLSearchParams(filter)}`);
  return body.items.map(({ displayName }) => displayName);
}

test("an invitation repeated with its id returns the member and mails once", async () => {
  const email = `new.${admin.email}`;
  const invitation = { id: randomUUID(), email, displayName: "Sam" };
  const first = await admin.post("/members", invitation);
  await server.waitForMail(email);
  const second = await admin.post("/members", invitation);
  await server.waitForEmptyMailQueue();
  assert.deepEqual(second.body, first.body);
  assert.equal(server.listMail(email).length, 1);
});

test("members are sorted by name, ignoring case and accents", async () => {
  await createMember({ displayName: "émile Zola" });
  assert.deepEqual((await listNames()).slice(0, 3), [
    "Adam Becker",
    "émile Zola",
    "Inès Duval",
  ]);
});

test("pages list each member once", async () => {
  await importMemberFile(admin, createMemberFile(60));
  const first = (await admin.get("/members")).body;
  const second = (await admin.get(`/members?cursor=${first.next}`)).body;
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  assert.deepEqual(
    [ids.length, new Set(ids).size, second.next],
    [64, 64, null],
  );
});

test("search ignores case, accents and word order", async () => {
  assert.deepEqual(await listNames({ q: "MARTIN lea" }), ["Léa Martin"]);
});

test("search treats SQL wildcards as text", async () => {
  assert.deepEqual(await listNames({ q: "%" }), []);
});

test("the list filters by status", async () => {
  await changeMember(traveller, { active: false });
  assert.deepEqual(await listNames({ status: "deactivated" }), ["Léa Martin"]);
});

test("members are counted by status", async () => {
  await importMemberFile(admin, createMemberFile(2));
  await changeMember(traveller, { active: false });
  const { body } = await admin.get("/members/counts");
  assert.deepEqual(body, { total: 6, active: 3, invited: 2, deactivated: 1 });
});

test("inviting an email that has an account is a conflict", async () => {
  const { status, body } = await admin.post("/members", {
    email: traveller.email.toUpperCase(),
    displayName: "Léa",
  });
  assert.deepEqual([status, body.error.reason], [409, "email_taken"]);
});

test("a taken email gets the same reply whichever organisation uses it", async () => {
  const outsider = (await server.createOrganisation()).traveller;
  const inviteMember = async ({ email }) =>
    (await admin.post("/members", { email, displayName: "Sam" })).body;
  assert.deepEqual(await inviteMember(outsider), await inviteMember(traveller));
});

test("a partial feature change reaches the member's open socket", async () => {
  const socket = await traveller.openSocket();
  await changeMember(traveller, { features: { secureTrip: false } });
  const { features } = await socket.waitForFrame("user.update");
  assert.deepEqual(features, {
    assistance: true,
    tracking: true,
    secureTrip: false,
  });
});

test("a bulk change applies to every member that matches a filter", async () => {
  await importMemberFile(admin, createMemberFile(60));
  const { body } = await admin.patch("/members", {
    filter: { role: "traveller" },
    features: { tracking: false },
  });
  assert.equal(body.updated, 61);
  assert.equal((await getProfile(traveller)).features.tracking, false);
});

test("a bulk change skips excluded members", async () => {
  const { body } = await admin.patch("/members", {
    filter: {},
    excludedIds: [traveller.id],
    features: { tracking: false },
  });
  assert.equal(body.updated, 3);
  assert.equal((await getProfile(traveller)).features.tracking, true);
});

test("a bulk change skips the ids of another organisation", async () => {
  const outsider = (await server.createOrganisation()).traveller;
  await admin.patch("/members", {
    ids: [outsider.id],
    features: { tracking: false },
  });
  assert.equal((await getProfile(outsider)).features.tracking, true);
});

test("a bulk change with no selection is refused", async () => {
  const reply = await admin.patch("/members", {
    features: { tracking: false },
  });
  assert.equal(reply.status, 400);
});

test("only members who have not accepted are invited again", async () => {
  await importMemberFile(admin, createMemberFile(2));
  const { body } = await admin.post("/members/invitations", { filter: {} });
  assert.equal(body.queued, 2);
});

test("deactivating closes the member's sockets", async () => {
  const socket = await traveller.openSocket();
  await changeMember(traveller, { active: false });
  assert.equal(await socket.waitForClose(), 4401);
});

test("reactivating does not restore old tokens", async () => {
  await changeMember(traveller, { active: false });
  await changeMember(traveller, { active: true });
  assert.equal((await traveller.get("/me")).status, 401);
});

test("signing out all devices revokes tokens and keeps the account", async () => {
  await admin.post(`/members/${traveller.id}/sign-out`);
  const { body } = await admin.get(`/members/${traveller.id}`);
  assert.equal((await traveller.get("/me")).status, 401);
  assert.deepEqual([body.status, body.deviceCount], ["active", 0]);
});

for (const changes of [{ active: false }, { role: "watcher" }]) {
  test(`the last admin cannot be given ${JSON.stringify(changes)}`, async () => {
    const { status, body } = await changeMember(admin, changes);
    assert.deepEqual([status, body.error.reason], [409, "last_admin"]);
    assert.equal((await getProfile(admin)).role, "admin");
  });
}

test("an invited admin does not replace the last admin", async () => {
  await admin.post("/members", {
    email: `second.${admin.email}`,
    displayName: "Sam Ruiz",
    role: "admin",
  });
  assert.equal((await changeMember(admin, { active: false })).status, 409);
});

test("two admins who demote each other at once leave one admin", async () => {
  const otherAdmin = await createMember({ role: "admin" });
  await Promise.all([
    changeMember(otherAdmin, { role: "watcher" }),
    changeMember(admin, { role: "watcher" }, otherAdmin),
  ]);
  const profiles = await Promise.all([admin, otherAdmin].map(getProfile));
  assert.deepEqual(profiles.map(({ role }) => role).sort(), [
    "admin",
    "watcher",
  ]);
});

test("an active member cannot be erased", async () => {
  const { status, body } = await admin.delete(`/members/${traveller.id}`);
  assert.deepEqual([status, body.error.reason], [409, "member_active"]);
});

test("erasing a member twice succeeds", async () => {
  await changeMember(traveller, { active: false });
  await admin.delete(`/members/${traveller.id}`);
  assert.equal((await admin.delete(`/members/${traveller.id}`)).status, 200);
});
