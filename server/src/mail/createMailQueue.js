import nodemailer from "nodemailer";
import { renderMail } from "./renderMail.js";

export const MAIL_QUEUE = "mail";

/** Higher priorities leave first. */
export const MAIL_PRIORITY = { bulk: 0, account: 1, alert: 2, emergency: 3 };

const SMTP_TIMEOUT_MS = 20_000;
const JOB_OPTIONS = { retryLimit: 8640, retryDelay: 10, expireInSeconds: 90 };

/**
 * @typedef {object} MailContent
 * @property {string} subject
 * @property {string[]} paragraphs
 * @property {{label: string, url: string}[]} [actions]
 *
 * @typedef {object} MailTemplate
 * @property {string} name
 * @property {number} priority one of MAIL_PRIORITY
 * @property {(context, recipient, params) => Promise<MailContent|null>} compose
 *   runs at each attempt, in the recipient's language; null cancels the mail
 */

/** Queued mail. Jobs hold ids only: the content is composed when it is sent. */
export function createMailQueue({ jobs }) {
  const templates = new Map();

  return {
    /** @param {MailTemplate} template */
    addTemplate: (template) => templates.set(template.name, template),

    /** Queues `template` for each of `userIds` as part of `tx`. */
    enqueue: (tx, template, userIds, params = {}) =>
      jobs.insert(
        tx,
        userIds.map((userId) => ({
          name: MAIL_QUEUE,
          priority: template.priority,
          data: { templateName: template.name, userId, params },
          ...JOB_OPTIONS,
        })),
      ),

    /** @param {(userId: string) => Promise<object|null>} findRecipient */
    startDelivery(context, findRecipient) {
      const transport = nodemailer.createTransport({
        url: context.settings.smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      jobs.startWorker(MAIL_QUEUE, async ({ templateName, userId, params }) => {
        const recipient = await findRecipient(userId);
        if (!recipient?.active) return;
        const template = templates.get(templateName);
        const content = await template.compose(context, recipient, params);
        if (!content) return;
        await transport.sendMail({
          from: context.settings.mailFrom,
          to: { name: recipient.displayName, address: recipient.email },
          ...renderMail(content, recipient.locale),
        });
      });
    },
  };
}
