import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { createFix, startSession } from "../../../test/support/tracking.js";

const server = await startTestServer();
after(server.stop);

let organisation, watcher, session;
beforeEach(async () => {
  organisation = await server.createOrganisation();
  watcher = organisation.watcher;
  session = await startSession(organisation.traveller, server.clock.now());
});

async function sweepAfterMinutes(minutes) {
  server.clock.advance(minutes * MINUTE_MS);
  await Promise.all([server.runSweeps(), server.runSweeps()]);
  await server.waitForEmptyMailQueue();
  return server.listMail(watcher.email);
}

test("watchers are mailed when a session has been stale for 15 minutes", async () => {
  assert.deepEqual(await sweepAfterMinutes(17), []);
  const [mail] = await sweepAfterMinutes(1);
  assert.equal(mail.subject, "No recent position from Léa Martin");
  assert.match(mail.text, /no position for 18 min/);
});

test("the mail about one traveller links to their phone and their track", async () => {
  await organisation.traveller.patch("/me", { phone: "+33639981234" });
  const [mail] = await sweepAfterMinutes(18);
  assert.ok(mail.html.includes('href="tel:+33639981234"'));
  assert.ok(mail.html.includes(`/app/live-map/${session.id}"`));
});

test("one silence gives one mail, even when older fixes arrive", async () => {
  const lateFix = createFix(+server.clock.now() + MINUTE_MS);
  await sweepAfterMinutes(30);
  await session.postFixes([lateFix]);
  assert.equal((await sweepAfterMinutes(60)).length, 1);
});

test("a new silence gives a new mail", async () => {
  await sweepAfterMinutes(20);
  await session.postFixes([createFix(server.clock.now())]);
  assert.equal((await sweepAfterMinutes(20)).length, 2);
});

test("travellers who go silent together share a mail in the watcher's language", async () => {
  await watcher.patch("/me", { locale: "fr" });
  const colleague = await organisation.createMember({
    displayName: "Tom Okafor",
  });
  await startSession(colleague, server.clock.now());
  const mails = await sweepAfterMinutes(20);
  assert.deepEqual(
    mails.map((mail) => mail.subject),
    ["2 voyageurs sans position récente"],
  );
  assert.match(mails[0].text, /Léa Martin.*\nTom Okafor/);
});

test("a watcher ends a stale session, and the phone learns it at its next fix", async () => {
  server.clock.advance(4 * MINUTE_MS);
  await watcher.post(`${session.path}/end`);
  const { body } = await session.postFixes([createFix(server.clock.now())]);
  assert.deepEqual([body.status, body.stopReason], ["stopped", "watcher"]);
});

test("ending a session twice answers the same session", async () => {
  server.clock.advance(4 * MINUTE_MS);
  const first = await watcher.post(`${session.path}/end`);
  const second = await watcher.post(`${session.path}/end`);
  assert.deepEqual([second.status, second.body], [200, first.body]);
});

test("a watcher cannot end a live session", async () => {
  assert.equal((await watcher.post(`${session.path}/end`)).status, 409);
});
