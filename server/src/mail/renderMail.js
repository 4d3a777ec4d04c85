import escapeHtml from "escape-html";

const BRAND_COLOR = "#1864ab";

const renderParagraph = (text) =>
  `<p style="margin:0 0 16px;white-space:pre-line">${escapeHtml(text)}</p>`;

const renderAction = ({ label, url }) =>
  `<p style="margin:0 0 12px"><a href="${escapeHtml(url)}" style="display:inline-block;padding:12px 20px;border-radius:12px;background:${BRAND_COLOR};color:#fff;font-weight:600;text-decoration:none">${escapeHtml(label)}</a></p>`;

/**
 * Renders mail content as plain text and HTML. Every string is treated as text.
 * @param {import("./createMailQueue.js").MailContent} content
 * @param {string} locale
 */
export function renderMail({ subject, paragraphs, actions = [] }, locale) {
  const links = actions.map(({ label, url }) => `${label}\n${url}`);
  return {
    subject: subject.replace(/[\r\n]+/g, " "),
    text: [...paragraphs, ...links].join("\n\n"),
    html: `<!doctype html>
<html lang="${locale}">
<body style="margin:0;padding:16px;background:#f1f3f5;color:#212529;font:16px/1.5 'Open Sans',Arial,sans-serif">
<div style="max-width:560px;margin:auto;border-radius:12px;overflow:hidden;background:#fff">
<div style="padding:16px 24px;background:${BRAND_COLOR};color:#fff;font-size:18px;font-weight:600">Portolan</div>
<div style="padding:24px">
${paragraphs.map(renderParagraph).join("\n")}
${actions.map(renderAction).join("\n")}
</div>
</div>
</body>
</html>`,
  };
}
