import escapeHtml from "escape-html";
import { COLORS_BY_TONE, MAIL_COLORS } from "./mailColors.js";

// Outlook for Windows pads and colours only table cells, and ignores white-space.

const FONT = "font-family:'Open Sans','Segoe UI',Arial,sans-serif";

const renderText = (text) => escapeHtml(text).replace(/\r?\n/g, "<br>");

function getToneStyle(tone) {
  const { background, text } = COLORS_BY_TONE[tone];
  return `background:${background};color:${text}`;
}

const renderCell = (html, cellStyle, tableStyle = "width:100%") =>
  `<table role="presentation" cellpadding="0" cellspacing="0" style="${tableStyle}"><tr><td style="${FONT};${cellStyle}">${html}</td></tr></table>`;

const renderBlock = (html, cellStyle) =>
  renderCell(html, cellStyle, "width:100%;margin-bottom:12px");

const renderBadge = ({ label, tone }) =>
  renderCell(
    renderText(label),
    `padding:4px 12px;border-radius:8px;font-size:14px;font-weight:700;${getToneStyle(tone)}`,
    "margin-bottom:12px",
  );

const renderHeading = (text) =>
  `<h1 style="margin:0 0 16px;font-size:23px;line-height:1.3">${renderText(text)}</h1>`;

const renderParagraph = (text) =>
  `<p style="margin:0 0 16px">${renderText(text)}</p>`;

const renderQuote = (text) =>
  renderBlock(
    renderText(text),
    `padding:12px 16px;border-left:4px solid ${COLORS_BY_TONE.primary.background};background:${MAIL_COLORS.page}`,
  );

const renderAction = ({ label, url, tone = "primary" }) =>
  renderBlock(
    `<a href="${escapeHtml(url)}" style="display:block;padding:14px 20px;color:${COLORS_BY_TONE[tone].text};text-decoration:none">${renderText(label)}</a>`,
    `mso-padding-alt:14px 20px;border-radius:12px;font-weight:700;text-align:center;${getToneStyle(tone)}`,
  );

const renderCode = ({ instructions, value }) =>
  `<p style="margin:20px 0 8px">${renderText(instructions)}</p>` +
  renderBlock(
    renderText(value),
    `padding:12px;border-radius:12px;background:${MAIL_COLORS.page};font-family:Menlo,Consolas,monospace;font-size:22px;font-weight:700;text-align:center`,
  );

const renderNote = (text) =>
  `<p style="margin:0 0 12px;color:${MAIL_COLORS.mutedText};font-size:14px">${renderText(text)}</p>`;

const renderBody = (content) =>
  [
    content.badge && renderBadge(content.badge),
    renderHeading(content.heading),
    ...content.paragraphs.map(renderParagraph),
    content.quote && renderQuote(content.quote),
    ...content.actions.map(renderAction),
    content.code && renderCode(content.code),
    ...content.notes.map(renderNote),
  ]
    .filter(Boolean)
    .join("\n");

/** @param content a MailContent with its defaults filled in, and a `footer` */
export const renderMailHtml = (content, locale) => `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${escapeHtml(content.subject)}</title>
</head>
<body style="margin:0;padding:12px;background:${MAIL_COLORS.page}">
<div style="max-width:560px;margin:auto;color:${MAIL_COLORS.text};font-size:16px;line-height:1.5;word-break:break-word">
${renderCell("Portolan", `padding:14px 20px;border-radius:12px 12px 0 0;font-size:18px;font-weight:700;${getToneStyle("primary")}`)}
${renderCell(renderBody(content), `padding:20px 20px 8px;border-radius:0 0 12px 12px;background:${MAIL_COLORS.card}`)}
${renderCell(renderText(content.footer), `padding:12px 20px;color:${MAIL_COLORS.mutedText};font-size:13px`)}
</div>
</body>
</html>`;
