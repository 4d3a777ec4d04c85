import assert from "node:assert/strict";
import { test } from "node:test";
import { startMailCatcher } from "../../../dev/server/startMailCatcher.js";
import { createSmtpSender } from "./createSmtpSender.js";

function sendTestMail(smtpUrl, content) {
  const sender = createSmtpSender({ smtpUrl, mailFrom: "from@example.com" });
  const recipient = {
    displayName: "Léa",
    email: "to@example.com",
    locale: "fr",
    organisation: { name: "Meridian Works" },
  };
  return sender
    .send(recipient, { subject: "Test", paragraphs: [], ...content })
    .finally(sender.close);
}

test("a stopped mail server defers mail as unreachable", async () => {
  const smtpServer = await startMailCatcher();
  await smtpServer.stop();
  assert.deepEqual(await sendTestMail(smtpServer.url), {
    status: "deferred",
    cause: "unreachable",
  });
});

test("a wrong SMTP password defers mail as login_refused", async (t) => {
  const smtpServer = await startMailCatcher({
    smtpOptions: {
      disabledCommands: ["STARTTLS"],
      onAuth: (credentials, session, callback) => callback(new Error("No")),
    },
  });
  t.after(smtpServer.stop);
  const smtpUrl = smtpServer.url.replace("//", "//user:incorrect@");
  assert.deepEqual(await sendTestMail(smtpUrl), {
    status: "deferred",
    cause: "login_refused",
  });
});

test("markup in a paragraph arrives as text", async (t) => {
  const smtpServer = await startMailCatcher();
  t.after(smtpServer.stop);
  await sendTestMail(smtpServer.url, { paragraphs: ["<img src=x>"] });
  assert.match(smtpServer.messages[0].html, /&lt;img src=x&gt;/);
});
