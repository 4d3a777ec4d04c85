import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { DAY_MS, HOUR_MS } from "@portolan/rules/durations.js";
import { readPasswordMail } from "../../../test/support/readPasswordMail.js";
import { startTestServer } from "../../../test/support/startTestServer.js";

const server = await startTestServer();
after(server.stop);
const { admin, createMember } = await server.createOrganisation();

const NEW_PASSWORD = randomUUID();
const WRONG_CODE = "0000-0000-0000";

const setPassword = ({ email, code, password = NEW_PASSWORD }) =>
  server.anonymous.post("/auth/set-password", { email, code, password });
const requestReset = (email) =>
  server.anonymous.post("/auth/forgot-password", { email });
const logIn = (email, password = NEW_PASSWORD) =>
  server.anonymous.post("/auth/login", { email, password });
const changePassword = (member, currentPassword = member.password) =>
  member.post("/me/password", { currentPassword, password: NEW_PASSWORD });

async function waitForCode(member) {
  const mail = await server.waitForMail(member.email);
  return { ...member, ...readPasswordMail(mail), mail };
}

async function inviteMember(fields) {
  const email = `${randomUUID()}@example.com`;
  const invitation = { email, displayName: "Sam Ruiz", ...fields };
  return waitForCode((await admin.post("/members", invitation)).body);
}

async function createMemberWithResetCode() {
  const member = await createMember();
  await requestReset(member.email);
  return waitForCode(member);
}

describe("codes", { concurrency: true }, () => {
  test("an invitation is written in the member's language", async () => {
    const { mail } = await inviteMember({ locale: "fr" });
    assert.equal(mail.subject, "Meridian Works vous invite sur Portolan");
  });

  test("a code typed in lower case with spaces sets the password", async () => {
    const { email, code } = await inviteMember();
    await setPassword({ email, code: code.toLowerCase().replace(/-/g, " ") });
    assert.equal((await logIn(email)).status, 200);
  });

  test("a mail scanner that fetches the link changes nothing", async () => {
    const invitee = await inviteMember();
    await fetch(invitee.link);
    const { body } = await admin.get(`/members/${invitee.id}`);
    assert.equal(body.status, "invited");
    assert.equal((await setPassword(invitee)).status, 200);
  });

  test("a code works once, even for simultaneous requests", async () => {
    const invitee = await inviteMember();
    const replies = await Promise.all([invitee, invitee].map(setPassword));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400]);
  });

  test("a code does not set another member's password", async () => {
    const { code } = await inviteMember();
    assert.equal((await setPassword({ email: admin.email, code })).status, 400);
  });

  test("a short password is refused and leaves the code usable", async () => {
    const invitee = await inviteMember();
    const { body } = await setPassword({ ...invitee, password: "11 letters." });
    assert.deepEqual(Object.keys(body.error.fields), ["password"]);
    assert.equal((await setPassword(invitee)).status, 200);
  });

  test("ten wrong codes throttle the account", async () => {
    const invitee = await inviteMember();
    for (let attempt = 0; attempt < 10; attempt++) {
      await setPassword({ ...invitee, code: WRONG_CODE });
    }
    assert.equal((await setPassword(invitee)).status, 429);
  });

  test("a code does not survive deactivation", async () => {
    const invitee = await inviteMember();
    await admin.patch(`/members/${invitee.id}`, { active: false });
    await admin.patch(`/members/${invitee.id}`, { active: true });
    assert.equal((await setPassword(invitee)).status, 400);
  });

  test("a reset signs out every device", async () => {
    const { email, code, get } = await createMemberWithResetCode();
    await setPassword({ email, code });
    assert.equal((await get("/me")).status, 401);
  });

  test("a reset ends the throttle on failed sign-ins", async () => {
    const { email, code } = await createMemberWithResetCode();
    for (let attempt = 0; attempt < 10; attempt++) await logIn(email);
    await setPassword({ email, code });
    assert.equal((await logIn(email)).status, 200);
  });
});

test("reset requests get the same replies with or without an account", async () => {
  const { email } = await createMember();
  for (const expectedStatus of [200, 200, 200, 200, 200, 429]) {
    const replies = await Promise.all(
      [email, "nobody@example.com"].map(requestReset),
    );
    for (const { status } of replies) assert.equal(status, expectedStatus);
  }
});

test("a wrong code gets the same reply with or without an account", async () => {
  const known = await setPassword({ email: admin.email, code: WRONG_CODE });
  const unknown = await setPassword({
    email: "a@example.com",
    code: WRONG_CODE,
  });
  assert.deepEqual(known.body, unknown.body);
});

for (const [title, createCode, lifetimeMs] of [
  ["a reset code expires after an hour", createMemberWithResetCode, HOUR_MS],
  ["an invitation expires after 14 days", inviteMember, 14 * DAY_MS],
]) {
  test(title, async () => {
    const { email, code } = await createCode();
    server.clock.advance(lifetimeMs);
    assert.equal((await setPassword({ email, code })).status, 400);
  });
}

test("a password change signs out the other devices only", async () => {
  const member = await createMember();
  const { refreshToken } = (await logIn(member.email, member.password)).body;
  await changePassword(member);
  const renewal = await server.anonymous.post("/auth/refresh", {
    refreshToken,
  });
  assert.equal(renewal.status, 401);
  assert.equal((await member.get("/me")).status, 200);
});

test("a password change is confirmed by mail", async () => {
  const member = await createMember();
  await changePassword(member);
  const { subject } = await server.waitForMail(member.email);
  assert.equal(subject, "Your Portolan password was changed");
});

test("a wrong current password is a field error, not a 401", async () => {
  const { status, body } = await changePassword(admin, "incorrect");
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.error.fields), ["currentPassword"]);
});
