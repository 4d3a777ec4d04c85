import { formatPhone } from "@portolan/rules/accounts.js";
import { getCountryName } from "@portolan/rules/countries/names.js";
import {
  ANSWER_STATUSES,
  getRollCallMessage,
} from "@portolan/rules/rollCalls.js";
import { generateSecret, hashSecret } from "../accounts/secrets.js";
import { MAIL_PRIORITY } from "../mail/createMailQueue.js";
import { listCallActions } from "../mail/listCallActions.js";
import { findHelpRequest, findOwnRollCall } from "./peopleQueries.js";
import { insertLink } from "./queries.js";
import { ROLL_CALL_TEXT } from "./rollCallText.js";

const TONE_BY_ANSWER = {
  safe: "success",
  need_help: "danger",
  not_there: "neutral",
};

/**
 * Asks a person for their answer. The link's token is made as the mail leaves,
 * so the queue never holds it.
 * @type {import("../mail/createMailQueue.js").MailTemplate}
 */
export const rollCallMail = {
  name: "rollCall",
  priority: MAIL_PRIORITY.rollCall,
  async compose({ db, settings }, recipient, { rollCallId, isReminder }) {
    const { id: userId, locale, displayName, organisation } = recipient;
    const rollCall = await findOwnRollCall(db, userId, rollCallId);
    if (rollCall.closedAt || recipient.role !== "traveller") return null;
    if (isReminder && rollCall.status !== "waiting") return null;

    const token = generateSecret();
    await insertLink(db, { tokenHash: hashSecret(token), userId, rollCallId });

    const { request, answers } = ROLL_CALL_TEXT[locale];
    const formatSubject = isReminder
      ? request.reminderSubject
      : request.subject;
    const countryName = getCountryName(rollCall.country, locale);
    return {
      subject: formatSubject(countryName),
      badge: { label: request.badge(countryName), tone: "warning" },
      heading: request.heading,
      paragraphs: [request.introduction(displayName, organisation.name)],
      quote: getRollCallMessage(rollCall, locale),
      actions: ANSWER_STATUSES.map((status) => ({
        label: answers[status],
        url: `${settings.publicUrl}/app/roll-call-answer?${new URLSearchParams({ token, status })}`,
        tone: TONE_BY_ANSWER[status],
      })),
      notes: [
        request.instructions,
        recipient.features.assistance &&
          request.assistancePhone(formatPhone(organisation.assistancePhone)),
      ].filter(Boolean),
    };
  },
};

/**
 * Tells a watcher who needs help. It holds no position, since mail outlives the
 * retention period. `nameIndex` identifies the person, so that the queue keeps
 * no user id after an erasure.
 * @type {import("../mail/createMailQueue.js").MailTemplate}
 */
export const helpRequestMail = {
  name: "rollCallHelp",
  priority: MAIL_PRIORITY.emergency,
  async compose({ db, settings }, { role, locale }, { rollCallId, nameIndex }) {
    const request = await findHelpRequest(db, rollCallId, nameIndex);
    if (!request || role !== "watcher") return null;

    const { displayName, phone, status, country, hasCase } = request;
    const { help, statuses } = ROLL_CALL_TEXT[locale];
    const url = `${settings.publicUrl}/app/roll-calls/${rollCallId}`;
    return {
      subject: help.subject(displayName, getCountryName(country, locale)),
      paragraphs: [
        help.introduction(displayName),
        hasCase ? help.caseOpened : help.noCase,
        status !== "need_help" && help.newerAnswer(statuses[status]),
      ].filter(Boolean),
      actions: [...listCallActions(phone, locale), { label: help.action, url }],
    };
  },
};
