import nodemailer from "nodemailer";
import { renderMail } from "./renderMail.js";

const SMTP_TIMEOUT_MS = 20_000;
const MAX_RESPONSE_LENGTH = 300;
const AUTHENTICATION_REQUIRED = 530;

/**
 * @typedef {object} SendResult
 * @property {"sent"|"cancelled"|"refused"|"deferred"} status only deferred mail is retried
 * @property {string} [smtpResponse] why it was refused
 * @property {"unreachable"|"login_refused"|"sender_refused"|"busy"|"internal"} [cause]
 *   why it was deferred
 */

/** A 5xx reply to the login or the sender is a wrong setting, which loses no mail. */
function classifyError({ code, command, responseCode, response }) {
  if (code === "EAUTH" || responseCode === AUTHENTICATION_REQUIRED) {
    return { status: "deferred", cause: "login_refused" };
  }
  if (responseCode < 500) return { status: "deferred", cause: "busy" };
  if (responseCode && command === "MAIL FROM") {
    return { status: "deferred", cause: "sender_refused" };
  }
  if (responseCode && ["RCPT TO", "DATA"].includes(command)) {
    const smtpResponse = response
      .replace(/\p{Cc}+/gu, " ")
      .slice(0, MAX_RESPONSE_LENGTH);
    return { status: "refused", smtpResponse };
  }
  return { status: "deferred", cause: "unreachable" };
}

/** Sends mail over one reused SMTP connection. */
export function createSmtpSender({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: 1,
    // One new connection replaces an idle one that the server has closed.
    maxRequeues: 1,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    /** @returns {Promise<SendResult>} */
    send: (recipient, content) =>
      transport
        .sendMail({
          from: mailFrom,
          to: { name: recipient.displayName, address: recipient.email },
          headers: { "Auto-Submitted": "auto-generated" },
          ...renderMail(content, recipient),
        })
        .then(() => ({ status: "sent" }), classifyError),
    close: () => transport.close(),
  };
}
