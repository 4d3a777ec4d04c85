import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { DAY_MS, HOUR_MS } from "@portolan/rules/durations.js";
import { createTestClient } from "../../../test/support/clients.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { waitUntil } from "../../../test/support/waitUntil.js";
import { updatePasswordHash } from "./passwordQueries.js";

const server = await startTestServer();
after(server.stop);

let organisation;
let traveller;
beforeEach(async () => {
  organisation = await server.createOrganisation();
  traveller = organisation.traveller;
});

const logIn = ({ email, password }, fields) =>
  server.anonymous.post("/auth/login", { email, password, ...fields });
const renewToken = (refreshToken) =>
  server.anonymous.post("/auth/refresh", { refreshToken });
const getProfile = (token) =>
  createTestClient(server.url, () => token).get("/me");

test("sign-in ignores the email's case and surrounding spaces", async () => {
  const email = `  ${traveller.email.toUpperCase()} `;
  const { body } = await logIn(traveller, { email });
  assert.equal((await getProfile(body.token)).body.id, traveller.id);
});

test("a wrong password and an unknown email get the same reply", async () => {
  const wrongPassword = await logIn(traveller, { password: "incorrect" });
  const unknownEmail = await logIn(traveller, { email: "nobody@example.com" });
  assert.equal(wrongPassword.status, 401);
  assert.deepEqual(unknownEmail.body, wrongPassword.body);
});

test("ten failures throttle that account, not others at the address", async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    await logIn(traveller, { password: "incorrect" });
  }
  const throttled = await logIn(traveller);
  assert.equal(throttled.body.error.code, "rate_limited");
  assert.ok(Number(throttled.headers.get("Retry-After")) > 0);
  assert.equal((await logIn(organisation.watcher)).status, 200);
});

test("a token expires after an hour", async () => {
  const token = traveller.getToken();
  server.clock.advance(HOUR_MS);
  assert.equal((await getProfile(token)).status, 401);
});

test("renewal returns a working token and the same refresh token", async () => {
  const { body } = await renewToken(traveller.refreshToken);
  assert.equal(body.refreshToken, traveller.refreshToken);
  assert.equal((await getProfile(body.token)).status, 200);
});

for (const [deviceKind, idleLimitMs] of [
  ["browser", 12 * HOUR_MS],
  ["phone", 90 * DAY_MS],
]) {
  test(`a ${deviceKind}'s refresh token expires only when idle`, async () => {
    const { refreshToken } = (await logIn(traveller, { deviceKind })).body;
    const statuses = [];
    for (const marginMs of [-HOUR_MS, -HOUR_MS, HOUR_MS]) {
      server.clock.advance(idleLimitMs + marginMs);
      statuses.push((await renewToken(refreshToken)).status);
    }
    assert.deepEqual(statuses, [200, 200, 401]);
  });
}

test("logout revokes this device and no other", async () => {
  const otherDevice = (await logIn(traveller)).body;
  await traveller.post("/auth/logout");
  assert.equal((await traveller.get("/me")).status, 401);
  assert.equal((await renewToken(traveller.refreshToken)).status, 401);
  assert.equal((await getProfile(otherDevice.token)).status, 200);
});

test("logout closes the device's sockets", async () => {
  const socket = await traveller.openSocket();
  await traveller.post("/auth/logout");
  assert.equal(await socket.waitForClose(), 4401);
});

test("an inactive user's unexpired token is refused", async () => {
  await server.db.query("UPDATE users SET active = false WHERE id = $1", [
    traveller.id,
  ]);
  assert.equal((await traveller.get("/me")).status, 401);
});

test("a profile change keeps the fields that it does not name", async () => {
  await traveller.patch("/me", { phone: "0033 6 39 98 12 34" });
  const { body } = await traveller.patch("/me", {
    followedCountries: ["ke", "KE", "FR"],
  });
  assert.equal(body.phone, "+33639981234");
  assert.deepEqual(body.followedCountries, ["KE", "FR"]);
});

test("a profile change cannot set the role", async () => {
  const { body } = await traveller.patch("/me", { role: "admin" });
  assert.equal(body.role, "traveller");
});

test("an invalid field is named in the error", async () => {
  const { status, body } = await traveller.patch("/me", { phone: "12" });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.error.fields), ["phone"]);
});

test("a profile change reaches the user's socket on another server", async () => {
  const secondInstance = await server.startSecondInstance();
  const socket = await traveller.connectTo(secondInstance.url).openSocket();
  await traveller.patch("/me", { locale: "fr" });
  assert.equal((await socket.waitForFrame("user.update")).locale, "fr");
});

test("a device's record is deleted a year after its last use", async () => {
  server.clock.advance(366 * DAY_MS);
  await server.runSweeps();
  assert.deepEqual(await server.db.queryRows("SELECT id FROM devices"), []);
});

test("signing out of another device keeps the phone's push token", async () => {
  await traveller.patch("/me", { pushToken: "phone-token" });
  const { token } = (await logIn(traveller)).body;
  await createTestClient(server.url, () => token).post("/auth/logout");
  assert.equal((await traveller.get("/me")).body.pushToken, "phone-token");
});

test("signing out of the device that registered the push token clears it", async () => {
  await traveller.patch("/me", { pushToken: "phone-token" });
  await traveller.post("/auth/logout");
  assert.equal((await logIn(traveller)).body.user.pushToken, null);
});

test("a push token moves to the phone's next user", async () => {
  const nextUser = (await server.createOrganisation()).traveller;
  await traveller.patch("/me", { pushToken: "shared-phone" });
  await nextUser.patch("/me", { pushToken: "shared-phone" });
  assert.equal((await traveller.get("/me")).body.pushToken, null);
});

test("a sign-in with the old password fails during a password change", async () => {
  let signIn;
  await server.db.transaction(async (tx) => {
    await updatePasswordHash(tx, traveller.id, "new-hash");
    signIn = logIn(traveller);
    await waitUntil(() =>
      server.db.queryRow(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'",
      ),
    );
  });
  assert.equal((await signIn).status, 401);
});
