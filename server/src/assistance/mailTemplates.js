import { MAIL_PRIORITY } from "../mail/createMailQueue.js";
import { listCallActions } from "../mail/listCallActions.js";
import { findCase } from "./caseQueries.js";

// Mail leaves the product's control, so it carries no message text or position.
const TEXT_BY_LOCALE = {
  en: {
    operator: (name) => ({
      subject: `${name} is waiting for assistance`,
      paragraphs: [
        `${name} asked for assistance. The case has been waiting for an operator for over two minutes.`,
      ],
      actionLabel: "Open the case",
    }),
    admin: (name) => ({
      subject: `Nobody is answering ${name}`,
      paragraphs: [
        `${name} asked for assistance. The case has been waiting for an operator for over ten minutes.`,
        "Only operators can open a case. Please reach one now, or call the traveller.",
      ],
      actionLabel: "Find an operator",
    }),
    traveller: () => ({
      subject: "Assistance has replied",
      paragraphs: ["Open Portolan on your phone to read the reply."],
      actionLabel: "Read it in a browser",
    }),
  },
  fr: {
    operator: (name) => ({
      subject: `${name} attend l’assistance`,
      paragraphs: [
        `${name} a demandé de l’aide. Le dossier attend un opérateur depuis plus de deux minutes.`,
      ],
      actionLabel: "Ouvrir le dossier",
    }),
    admin: (name) => ({
      subject: `Personne ne répond à ${name}`,
      paragraphs: [
        `${name} a demandé de l’aide. Le dossier attend un opérateur depuis plus de dix minutes.`,
        "Seuls les opérateurs peuvent ouvrir un dossier. Joignez-en un dès maintenant, ou appelez cette personne.",
      ],
      actionLabel: "Trouver un opérateur",
    }),
    traveller: () => ({
      subject: "L’assistance vous a répondu",
      paragraphs: ["Ouvrez Portolan sur votre téléphone pour lire la réponse."],
      actionLabel: "La lire dans un navigateur",
    }),
  },
};

/**
 * @param {(assistCase: object) => boolean} options.isNeeded checked at each
 *   attempt, since the mail server can be down for longer than the case waits
 * @param {(caseId: string) => string} options.getPath the app's page to open
 * @returns {import("../mail/createMailQueue.js").MailTemplate}
 */
const createTemplate = ({ role, isNeeded, getPath }) => ({
  name: `assistance.${role}`,
  priority: MAIL_PRIORITY.emergency,
  async compose({ db, settings }, recipient, { caseId }) {
    const assistCase = await findCase(db, caseId);
    if (recipient.role !== role || !assistCase || !isNeeded(assistCase)) {
      return null;
    }
    const { locale } = recipient;
    const { displayName, phone } = assistCase.traveller;
    const { actionLabel, ...text } = TEXT_BY_LOCALE[locale][role](displayName);
    const url = `${settings.publicUrl}/app/${getPath(caseId)}`;
    const callActions = role === "admin" ? listCallActions(phone, locale) : [];
    return { ...text, actions: [...callActions, { label: actionLabel, url }] };
  },
});

// A new emergency joins the traveller's unclosed case, whose operator may be off duty.
const isUnattended = ({ status, waitingSince, unreadCount }) =>
  status === "open" || (waitingSince !== null && unreadCount.operator > 0);

/** The mail that each role receives about a case. */
export const TEMPLATE_BY_ROLE = {
  operator: createTemplate({
    role: "operator",
    isNeeded: isUnattended,
    getPath: (caseId) => `cases/${caseId}`,
  }),
  admin: createTemplate({
    role: "admin",
    isNeeded: isUnattended,
    getPath: () => "members",
  }),
  traveller: createTemplate({
    role: "traveller",
    isNeeded: ({ unreadCount }) => unreadCount.traveller > 0,
    getPath: (caseId) => `conversation/${caseId}`,
  }),
};
