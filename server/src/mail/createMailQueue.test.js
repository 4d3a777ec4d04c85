import assert from "node:assert/strict";
import { after, afterEach, beforeEach, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@portolan/rules/durations.js";
import { startMailCatcher } from "../../../dev/server/startMailCatcher.js";
import {
  createMemberFile,
  importMemberFile,
} from "../../../test/support/memberFiles.js";
import { startTestServer } from "../../../test/support/startTestServer.js";
import { waitUntil } from "../../../test/support/waitUntil.js";
import { MAIL_PRIORITY } from "./createMailQueue.js";

/** Hooks that a test sets; each returns the SMTP code of a refusal, or nothing. */
let smtpHooks;
const createSmtpHandler =
  (hookName) =>
  async ({ address }, session, callback) => {
    const responseCode = await smtpHooks[hookName]?.(address);
    callback(responseCode && Object.assign(new Error("No"), { responseCode }));
  };
const smtpServer = await startMailCatcher({
  smtpOptions: {
    onMailFrom: createSmtpHandler("onSender"),
    onRcptTo: createSmtpHandler("onRecipient"),
  },
});
const server = await startTestServer({
  variables: { SMTP_URL: smtpServer.url, LOG_LEVEL: "silent" },
});
after(() => server.stop().then(smtpServer.stop));

const createTemplate = (name) => ({
  name,
  priority: MAIL_PRIORITY[name],
  compose: () => ({ subject: name, paragraphs: [] }),
});
const emergencyMail = createTemplate("emergency");
const bulkMail = createTemplate("bulk");
for (const { context } of [server, await server.startSecondInstance()]) {
  context.mail.addTemplate(emergencyMail);
  context.mail.addTemplate(bulkMail);
}

let admin, operator, traveller;
beforeEach(async () => {
  smtpHooks = {};
  smtpServer.messages.length = 0;
  ({ admin, operator, traveller } = await server.createOrganisation());
});
afterEach(() =>
  server.db.transaction(async (tx) => {
    await tx.query("SELECT pg_advisory_xact_lock(hashtext('mail'))");
    await tx.query("DELETE FROM queued_mail; DELETE FROM mail_outage");
  }),
);

const enqueueMail = (template, ...users) =>
  server.context.mail.enqueue(
    server.db,
    template,
    users.map(({ id }) => id),
  );
const listRecipients = () => smtpServer.messages.map(({ to }) => to);
const waitForMailTo = ({ email }) =>
  waitUntil(() => listRecipients().includes(email));
const getMailStatus = async () => (await admin.get("/organisation/mail")).body;
const waitForOutage = () =>
  waitUntil(async () => (await getMailStatus()).outage);

test("an emergency overtakes 2,000 invitations on a slow server", async () => {
  let finishFirstMail;
  smtpHooks.onRecipient = () =>
    finishFirstMail
      ? null
      : new Promise((resolve) => (finishFirstMail = resolve));
  await importMemberFile(admin, createMemberFile(2000));
  await waitUntil(() => finishFirstMail);

  await enqueueMail(emergencyMail, operator);
  finishFirstMail();

  await waitForMailTo(operator);
  assert.equal(listRecipients().indexOf(operator.email), 1);
});

test("an emergency overtakes 2,000 invitations on a server that takes 30 a minute", async () => {
  let quota = 30;
  smtpHooks.onRecipient = () => (quota-- > 0 ? null : 451);
  await importMemberFile(admin, createMemberFile(2000));
  await waitForOutage();
  await enqueueMail(emergencyMail, operator);
  await waitUntil(() =>
    server.db.queryRow(
      "SELECT id FROM queued_mail WHERE user_id = $1 AND attempt_count > 0",
      [operator.id],
    ),
  );

  quota = 30;
  server.clock.advance(MINUTE_MS);

  await waitForMailTo(operator);
  // The quota can reset between two attempts, which lets one invitation pass.
  assert.ok(listRecipients().indexOf(operator.email) <= 31);
});

test("a deferred recipient blocks neither its own priority nor a lower one", async () => {
  smtpHooks.onRecipient = (address) =>
    address === operator.email ? 452 : null;
  await enqueueMail(emergencyMail, operator);
  await enqueueMail(emergencyMail, admin);
  await enqueueMail(bulkMail, traveller);
  await waitForMailTo(traveller);
  assert.deepEqual(listRecipients(), [admin.email, traveller.email]);
});

test("a permanent refusal is not retried, and admins see it", async () => {
  smtpHooks.onRecipient = () => 550;
  await enqueueMail(bulkMail, traveller);
  await server.waitForEmptyMailQueue();
  const [{ email, smtpResponse }] = (await getMailStatus()).failures;
  assert.deepEqual([email, smtpResponse], [traveller.email, "550 No"]);
});

test("a later delivery clears the recipient's failure", async () => {
  const responseCodes = [550];
  smtpHooks.onRecipient = () => responseCodes.shift();
  await enqueueMail(bulkMail, traveller);
  await enqueueMail(bulkMail, traveller);
  await server.waitForEmptyMailQueue();
  assert.equal((await getMailStatus()).failureCount, 0);
});

test("a refused sender is shown as an outage and loses no mail", async () => {
  smtpHooks.onSender = () => 553;
  await enqueueMail(bulkMail, traveller);
  assert.equal((await waitForOutage()).cause, "sender_refused");

  smtpHooks = {};
  server.clock.advance(MINUTE_MS);
  await server.waitForEmptyMailQueue();
  assert.deepEqual(listRecipients(), [traveller.email]);
});

test("mail that is deferred for three days expires as a failure", async () => {
  smtpHooks.onRecipient = () => 452;
  await enqueueMail(bulkMail, traveller);
  server.clock.advance(3 * DAY_MS + MINUTE_MS);
  await server.runSweeps();
  const { waitingCount, failureCount } = await getMailStatus();
  assert.deepEqual([waitingCount, failureCount], [0, 1]);
});

test("mail that cannot be composed blocks no other", async () => {
  await enqueueMail({ ...emergencyMail, name: "unregistered" }, operator);
  await enqueueMail(bulkMail, traveller);
  await waitForMailTo(traveller);
  assert.deepEqual(listRecipients(), [traveller.email]);
});

test("a resent invitation replaces the one that is waiting", async () => {
  smtpHooks.onRecipient = () => 451;
  await importMemberFile(admin, createMemberFile(2));
  await admin.post("/members/invitations", { filter: {} });
  assert.equal((await getMailStatus()).waitingCount, 2);
});
