import { MAIL_PRIORITY } from "../mail/createMailQueue.js";
import { findCase } from "./caseQueries.js";

// Mail leaves the product's control, so it carries no message text or position.
const TEXTS = {
  en: {
    operator: (name) => ({
      subject: `${name} is waiting for assistance`,
      paragraphs: [
        `${name} asked for assistance, and nobody has taken the case after two minutes.`,
      ],
      actionLabel: "Open the case",
    }),
    admin: (name) => ({
      subject: `Nobody is answering ${name}`,
      paragraphs: [
        `${name} asked for assistance, and no operator has taken the case after ten minutes.`,
        "Only operators can open a case. Please reach one now, or call the traveller.",
      ],
    }),
    traveller: () => ({
      subject: "Assistance has replied",
      paragraphs: [
        "Assistance has replied to you. Open Portolan on your phone to read the reply.",
      ],
      actionLabel: "Read it in a browser",
    }),
  },
  fr: {
    operator: (name) => ({
      subject: `${name} attend l’assistance`,
      paragraphs: [
        `${name} a demandé de l’aide, et personne n’a pris le dossier après deux minutes.`,
      ],
      actionLabel: "Ouvrir le dossier",
    }),
    admin: (name) => ({
      subject: `Personne ne répond à ${name}`,
      paragraphs: [
        `${name} a demandé de l’aide, et aucun opérateur n’a pris le dossier après dix minutes.`,
        "Seuls les opérateurs peuvent ouvrir un dossier. Joignez-en un dès maintenant, ou appelez cette personne.",
      ],
    }),
    traveller: () => ({
      subject: "L’assistance vous a répondu",
      paragraphs: [
        "L’assistance vous a répondu. Ouvrez Portolan sur votre téléphone pour lire la réponse.",
      ],
      actionLabel: "La lire dans un navigateur",
    }),
  },
};

/**
 * @param {(assistCase: object) => boolean} options.isNeeded checked at each
 *   attempt, since the mail server can be down for longer than the case waits
 * @param {string} [options.path] the app address that a case id completes
 * @returns {import("../mail/createMailQueue.js").MailTemplate}
 */
const createTemplate = ({ role, isNeeded, path }) => ({
  name: `assistance.${role}`,
  priority: MAIL_PRIORITY.emergency,
  async compose({ db, settings }, recipient, { caseId }) {
    const assistCase = await findCase(db, caseId);
    if (recipient.role !== role || !assistCase || !isNeeded(assistCase)) {
      return null;
    }
    const getText = TEXTS[recipient.locale][role];
    const { actionLabel, ...text } = getText(assistCase.traveller.displayName);
    if (!path) return text;
    const url = `${settings.publicUrl}/app/${path}/${caseId}`;
    return { ...text, actions: [{ label: actionLabel, url }] };
  },
});

const isUntaken = ({ status }) => status === "open";

/** The mail that each role receives about a case. */
export const TEMPLATE_BY_ROLE = {
  operator: createTemplate({
    role: "operator",
    isNeeded: isUntaken,
    path: "cases",
  }),
  admin: createTemplate({ role: "admin", isNeeded: isUntaken }),
  traveller: createTemplate({
    role: "traveller",
    isNeeded: ({ unreadCount }) => unreadCount.traveller > 0,
    path: "conversation",
  }),
};
