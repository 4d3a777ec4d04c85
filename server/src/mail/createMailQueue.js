import { createSmtpSender } from "./createSmtpSender.js";
import { deliverNextMail } from "./deliverNextMail.js";
import { deleteWaitingMail, expireMail, insertMail } from "./queueQueries.js";
import { MAIL_LIFETIME_MS } from "./retryPolicy.js";

/** Higher priorities leave first. */
export const MAIL_PRIORITY = {
  bulk: 0,
  account: 1,
  alert: 2,
  rollCall: 3,
  emergency: 4,
};

/**
 * @typedef {object} MailContent The parts of a mail, in the order shown.
 *   A `tone` is a key of COLORS_BY_TONE.
 * @property {string} subject
 * @property {{label: string, tone: string}} [badge]
 * @property {string} [heading] `subject` by default
 * @property {string[]} paragraphs
 * @property {string} [quote] what a person wrote
 * @property {{label: string, url: string, tone?: string}[]} [actions]
 * @property {{instructions: string, value: string}} [code]
 * @property {string[]} [notes] in smaller type
 *
 * @typedef {object} MailTemplate
 * @property {string} name
 * @property {number} priority one of MAIL_PRIORITY
 * @property {boolean} [replacesWaiting] a recipient has at most one in the queue
 * @property {(context, recipient, params) => Promise<MailContent|null>} compose
 *   runs at each attempt, in the recipient's language; null cancels the mail
 */

/** Queued mail. Rows hold ids only: the content is composed when it is sent. */
export function createMailQueue({ jobs, clock }) {
  const templates = new Map();

  return {
    /** @param {MailTemplate} template */
    addTemplate: (template) => templates.set(template.name, template),

    /** Queues `template` for each of `userIds` as part of `tx`. */
    async enqueue(tx, template, userIds, params = {}) {
      if (template.replacesWaiting) {
        await deleteWaitingMail(tx, template.name, userIds);
      }
      await insertMail(tx, { template, userIds, params }, clock.now());
    },

    /** @param {(userId: string) => Promise<object|null>} findRecipient */
    startDelivery(context, findRecipient) {
      const { db, settings, sweeps } = context;
      const sender = createSmtpSender(settings);

      async function sendMail({ templateName, userId, params }) {
        const recipient = await findRecipient(userId);
        if (!recipient?.active) return { status: "cancelled" };
        const template = templates.get(templateName);
        const content = await template.compose(context, recipient, params);
        if (!content) return { status: "cancelled" };
        return sender.send(recipient, content);
      }

      sweeps.add("hourly", (now) =>
        expireMail(db, new Date(now - MAIL_LIFETIME_MS), now),
      );
      const priorities = Object.values(MAIL_PRIORITY);
      jobs
        .startLoop("mail", (signal) =>
          deliverNextMail(context, { priorities, sendMail, signal }),
        )
        .then(sender.close);
    },
  };
}
