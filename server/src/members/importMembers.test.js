import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import {
  createMemberFile,
  importMemberFile,
} from "../../../test/support/memberFiles.js";
import { startTestServer } from "../../../test/support/startTestServer.js";

const server = await startTestServer();
after(server.stop);

let admin, traveller, createMember, newEmail;
beforeEach(async () => {
  ({ admin, traveller, createMember } = await server.createOrganisation());
  newEmail = `new.${traveller.email}`;
});

const importLines = async (...lines) =>
  (await importMemberFile(admin, lines.join("\n"))).body;
const listInvited = async () =>
  (await admin.get("/members?status=invited")).body.items;

test("a dry run reports each row's outcome and changes nothing", async () => {
  const file = `email,name,tracking\n${newEmail},Sam Ruiz,\n${traveller.email},,no`;
  const { body } = await importMemberFile(admin, file, "?dryRun=true");

  assert.deepEqual([body.created, body.updated, body.errors], [1, 1, 0]);
  assert.deepEqual(body.rows[1].changes, [
    { field: "tracking", from: true, to: false },
  ]);
  assert.deepEqual(await listInvited(), []);
  assert.equal((await traveller.get("/me")).body.features.tracking, true);
});

test("a misspelt dryRun is refused", async () => {
  const reply = await importMemberFile(admin, createMemberFile(1), "?dryrun=1");
  assert.equal(reply.status, 400);
});

test("a new member is a traveller with every feature and the admin's language", async () => {
  await admin.patch("/me", { locale: "fr" });
  await importLines("email,name", `${newEmail},Sam Ruiz`);
  const [{ role, locale, features }] = await listInvited();
  assert.deepEqual(
    [role, locale, features],
    ["traveller", "fr", traveller.features],
  );
});

test("a second run changes nothing and sends no second invitation", async () => {
  const lines = ["email,name", `${newEmail},Sam`, `${traveller.email},Léa M.`];
  await importLines(...lines);
  await server.waitForEmptyMailQueue();
  const { created, updated, unchanged } = await importLines(...lines);
  await server.waitForEmptyMailQueue();
  assert.deepEqual([created, updated, unchanged], [0, 0, 2]);
  assert.equal(server.listMail(newEmail).length, 1);
});

test("two simultaneous imports create each member once", async () => {
  const file = createMemberFile(5);
  const results = await Promise.all([importLines(file), importLines(file)]);
  assert.deepEqual(results.map(({ created }) => created).sort(), [0, 5]);
});

test("an absent column or an empty cell changes nothing", async () => {
  const { email } = await createMember({
    role: "watcher",
    locale: "fr",
    phone: "+33639981234",
    features: { tracking: false, secureTrip: false },
  });
  const result = await importLines(
    "email,name,role,phone,tracking",
    `${email},,,,`,
  );
  assert.equal(result.rows[0].action, "unchanged");
});

test("an import does not reactivate a member", async () => {
  await admin.patch(`/members/${traveller.id}`, { active: false });
  await importLines("email,name", `${traveller.email},Léa M.`);
  const { body } = await admin.get(`/members/${traveller.id}`);
  assert.deepEqual([body.displayName, body.active], ["Léa M.", false]);
});

test("a row with an error is skipped and the others are imported", async () => {
  const result = await importLines("email,name", "sam@,Sam", `${newEmail},Ana`);
  assert.deepEqual([result.errors, (await listInvited()).length], [1, 1]);
});

test("a repeated email is an error that names the first line", async () => {
  const { rows } = await importLines(
    "email,name",
    `${newEmail},Sam`,
    `${newEmail.toUpperCase()},Ana`,
  );
  assert.deepEqual(rows[1].errors, [{ code: "duplicate", line: 2 }]);
});

test("a new member needs a name", async () => {
  const { rows } = await importLines("email", newEmail);
  assert.deepEqual(rows[0].errors, [
    { code: "required", column: "displayName" },
  ]);
});

test("a member of another organisation is neither shown nor changed", async () => {
  const outsider = (await server.createOrganisation()).traveller;
  const { rows } = await importLines(
    "email,name,role",
    `${outsider.email},Sam,admin`,
  );
  assert.deepEqual(
    [rows[0].displayName, rows[0].errors],
    ["Sam", [{ code: "email_taken" }]],
  );
  assert.equal((await outsider.get("/me")).body.role, "traveller");
});

test("a dry run takes another organisation's email for a new one", async () => {
  const outsider = (await server.createOrganisation()).traveller;
  const file = `email,name\n${outsider.email},Sam`;
  const { body } = await importMemberFile(admin, file, "?dryRun=true");
  assert.equal(body.rows[0].action, "create");
});

test("a file cannot change the importing admin's role", async () => {
  const { rows } = await importLines("email,role", `${admin.email},traveller`);
  assert.deepEqual(rows[0].errors, [{ code: "own_role" }]);
});

test("a file over 10 MB gets 413", async () => {
  const reply = await importMemberFile(admin, Buffer.alloc(10 * 2 ** 20 + 1));
  assert.equal(reply.status, 413);
});
