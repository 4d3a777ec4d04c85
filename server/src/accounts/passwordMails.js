import { PASSWORD_CODE_LIFETIME_MS } from "@portolan/rules/accounts.js";
import { MAIL_PRIORITY } from "../mail/createMailQueue.js";
import { PASSWORD_MAIL_TEXTS } from "./passwordMailTexts.js";
import { upsertPasswordCode } from "./passwordQueries.js";
import { findCredentials } from "./queries.js";
import { generatePasswordCode, hashSecret } from "./secrets.js";

/**
 * The code is made as the mail leaves, so the queue never holds it and a long
 * queue does not use up its lifetime.
 * @param {keyof PASSWORD_CODE_LIFETIME_MS} purpose
 */
async function composeCodeMail({ db, clock, settings }, recipient, purpose) {
  const code = generatePasswordCode();
  await upsertPasswordCode(db, {
    userId: recipient.id,
    purpose,
    codeHash: hashSecret(code),
    expiresAt: new Date(
      clock.now().getTime() + PASSWORD_CODE_LIFETIME_MS[purpose],
    ),
  });

  const groupedCode = code.match(/.{4}/g).join("-");
  const query = new URLSearchParams({
    email: recipient.email,
    code: groupedCode,
  });
  const texts = PASSWORD_MAIL_TEXTS[recipient.locale];
  const { subject, introduction, codeInstructions, validity, action } =
    texts[purpose];
  return {
    subject: subject(recipient.organisation.name),
    paragraphs: [
      texts.greeting(recipient.displayName),
      introduction(recipient.organisation.name),
    ],
    actions: [
      { label: action, url: `${settings.publicUrl}/app/set-password?${query}` },
    ],
    code: { instructions: codeInstructions, value: groupedCode },
    notes: [validity],
  };
}

export const invitationMail = {
  name: "invitation",
  priority: MAIL_PRIORITY.account,
  replacesWaiting: true,
  async compose(context, recipient) {
    const credentials = await findCredentials(context.db, recipient.email);
    return credentials?.passwordHash
      ? null
      : composeCodeMail(context, recipient, "invitation");
  },
};

export const passwordResetMail = {
  name: "passwordReset",
  priority: MAIL_PRIORITY.account,
  replacesWaiting: true,
  compose: (context, recipient) => composeCodeMail(context, recipient, "reset"),
};

export const passwordChangedMail = {
  name: "passwordChanged",
  priority: MAIL_PRIORITY.account,
  compose({ settings }, recipient) {
    const { greeting, changed } = PASSWORD_MAIL_TEXTS[recipient.locale];
    const url = `${settings.publicUrl}/app/forgot-password`;
    return {
      subject: changed.subject,
      paragraphs: [
        greeting(recipient.displayName),
        changed.introduction,
        changed.advice,
      ],
      actions: [{ label: changed.action, url }],
    };
  },
};
