import escapeHtml from "escape-html";
import {
  COLORS_BY_TONE,
  MAIL_COLORS,
} from "../../server/src/mail/mailColors.js";

const MAX_SHOWN_MESSAGES = 200;

const { page, card, border, text, mutedText } = MAIL_COLORS;
const { primary } = COLORS_BY_TONE;

const STYLE = `
  body { margin: 0; background: ${page}; color: ${text}; font: 15px system-ui, sans-serif }
  h1 { margin: 0; padding: 16px 24px; background: ${primary.background}; color: ${primary.text}; font-size: 18px }
  main { max-width: 720px; margin: auto; padding: 16px }
  details { margin-bottom: 8px; border: 1px solid ${border}; border-radius: 12px; background: ${card}; overflow: hidden }
  summary { padding: 12px 16px; cursor: pointer }
  small { display: block; margin-left: 16px; color: ${mutedText} }
  iframe { display: block; width: 100%; height: 640px; border: 0 }`;

const renderMessage = ({ to, subject, html, date }, index) => `
  <details ${index === 0 ? "open" : ""}>
    <summary>
      <b>${escapeHtml(subject)}</b>
      <small>To ${escapeHtml(to)} at ${date.toLocaleTimeString()}</small>
    </summary>
    <iframe title="${escapeHtml(subject)}" loading="lazy"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>
  </details>`;

/** Returns a handler that lists the caught `messages`, newest first. */
export const createMailPage = (messages) => (response) => {
  const newestMessages = messages.slice(-MAX_SHOWN_MESSAGES).reverse();
  response.setHeader("Content-Type", "text/html; charset=utf-8");
  response.end(`<!doctype html>
<html lang="en">
<title>Mail · Portolan</title>
<meta name="viewport" content="width=device-width">
<style>${STYLE}</style>
<h1>Caught mail</h1>
<main>
  <p>Messages received: ${messages.length}. Reload the page to see new ones.</p>
  ${newestMessages.map(renderMessage).join("")}
</main>`);
};
