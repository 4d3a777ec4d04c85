import { LOCALES } from "@portolan/rules/accounts.js";
import {
  MAX_ALERT_BODY_LENGTH,
  MAX_ALERT_TITLE_LENGTH,
} from "@portolan/rules/alerts.js";
import { HOUR_MS } from "@portolan/rules/durations.js";

const DEFAULT_LIFETIME_MS = 72 * HOUR_MS;
const MAX_AREA_LENGTH = 2000;
const MAX_ISSUER_LENGTH = 200;
const LOWEST_SEVERITY = 1;
const SEVERITY_BY_CAP_VALUE = new Map([
  ["moderate", 2],
  ["severe", 3],
  ["extreme", 4],
]);

const listDistinct = (values) => [...new Set(values)];
const toSingleLine = (text) => text.replace(/\s+/g, " ");

function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).toWellFormed()}…`;
}

/** An all-clear keeps the severity of the hazard that ended, which would alarm readers. */
function getSeverity({ severity, isAllClear }) {
  if (isAllClear) return LOWEST_SEVERITY;
  return SEVERITY_BY_CAP_VALUE.get(severity) ?? LOWEST_SEVERITY;
}

const compareByImportance = (a, b) =>
  a.isAllClear - b.isAllClear || getSeverity(b) - getSeverity(a);

const joinAreaNames = (infos) =>
  toSingleLine(
    listDistinct(infos.flatMap((info) => info.areaNames)).join("; "),
  );

/** Blocks with the first one's headline are merged; the others follow in the body. */
function composeText(message, infos) {
  const [{ headline, senderName, language }] = infos;
  const mainInfos = infos.filter((info) => info.headline === headline);
  const otherSections = infos
    .filter((info) => info.headline !== headline)
    .map((info) =>
      [info.headline, joinAreaNames([info]), info.text].join("\n"),
    );
  const fullTitle = toSingleLine(headline);
  const title = truncateText(fullTitle, MAX_ALERT_TITLE_LENGTH);
  const body = listDistinct([
    title === fullTitle ? "" : fullTitle,
    ...mainInfos.map((info) => info.text),
    ...otherSections,
  ])
    .join("\n\n")
    .trim();
  return {
    locale: LOCALES.includes(language) ? language : null,
    title,
    body: truncateText(body || headline, MAX_ALERT_BODY_LENGTH),
    area: truncateText(joinAreaNames(mainInfos), MAX_AREA_LENGTH) || null,
    issuer: truncateText(
      toSingleLine(senderName ?? message.sender),
      MAX_ISSUER_LENGTH,
    ),
  };
}

/**
 * Maps a message to an alert's fields: in English and French where it has them,
 * and otherwise in its first language.
 * @param {import("./parseCapMessage.js").CapMessage} message
 */
export function toAlertContent(message) {
  const listInfos = (language) =>
    message.infos
      .filter((info) => info.language === language)
      .sort(compareByImportance);
  const [language = message.infos[0].language, secondLanguage] = LOCALES.filter(
    (locale) => listInfos(locale).length > 0,
  );
  const infos = listInfos(language);
  const defaultExpiry = new Date(
    message.sentAt.getTime() + DEFAULT_LIFETIME_MS,
  );
  const [latestExpiry] = infos
    .map((info) => info.expiresAt ?? defaultExpiry)
    .sort((a, b) => b - a);
  return {
    ...composeText(message, infos),
    translation: secondLanguage
      ? composeText(message, listInfos(secondLanguage))
      : null,
    category: infos[0].isHealth ? "health" : "security",
    severity: getSeverity(infos[0]),
    expiresAt: latestExpiry,
  };
}
