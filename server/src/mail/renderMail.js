import { renderMailHtml } from "./renderMailHtml.js";

// Someone in trouble may answer a mail instead of opening its link.
const FOOTER_BY_LOCALE = {
  en: (company) =>
    `Sent automatically for ${company}. Replies to this email do not reach Portolan.`,
  fr: (company) =>
    `Envoi automatique pour ${company}. Les réponses à cet e-mail ne parviennent pas à Portolan.`,
};

const renderPlainText = (content) =>
  [
    content.badge?.label,
    content.heading,
    ...content.paragraphs,
    content.quote,
    ...content.actions.map(({ label, url }) => `${label}\n${url}`),
    content.code && `${content.code.instructions}\n${content.code.value}`,
    ...content.notes,
    content.footer,
  ]
    .filter(Boolean)
    .join("\n\n");

/**
 * Renders mail content as plain text and HTML. Every string is treated as text.
 * @param {import("./createMailQueue.js").MailContent} content
 */
export function renderMail(content, { locale, organisation }) {
  const fullContent = {
    heading: content.subject,
    actions: [],
    notes: [],
    footer: FOOTER_BY_LOCALE[locale](organisation.name),
    ...content,
  };
  return {
    subject: content.subject.replace(/[\r\n]+/g, " "),
    text: renderPlainText(fullContent),
    html: renderMailHtml(fullContent, locale),
  };
}
