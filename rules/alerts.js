import { LOCALES } from "./accounts.js";
import { normalizeSearchText } from "./searchText.js";
import { isLegCurrent } from "./trips.js";

export const ALERT_CATEGORIES = ["security", "health"];
export const ALERT_SEVERITIES = [1, 2, 3, 4];
export const MAX_ALERT_TITLE_LENGTH = 200;
export const MAX_ALERT_BODY_LENGTH = 20_000;

const MIN_MAILED_SEVERITY = 3;

export const isMailedSeverity = (severity) => severity >= MIN_MAILED_SEVERITY;

/** @returns {"current"|"expired"|"withdrawn"} */
export function getAlertStatus({ expiresAt, withdrawnAt }, now) {
  if (withdrawnAt) return "withdrawn";
  return expiresAt && new Date(expiresAt) <= now ? "expired" : "current";
}

export const isAlertCurrent = (alert, now) =>
  getAlertStatus(alert, now) === "current";

export const getOtherLocale = (locale) =>
  LOCALES.find((other) => other !== locale);

/** Returns `alert` with its text in `locale` if it has that translation, else unchanged. */
export const localizeAlert = (alert, locale) =>
  alert.translation?.locale === locale
    ? { ...alert, ...alert.translation }
    : alert;

/** The countries whose alerts reach `user`: those of today's `legs`, then the followed ones. */
export function listAlertedCountries(user, legs, now) {
  const visitedCountries = legs
    .filter((leg) => isLegCurrent(leg, now))
    .map((leg) => leg.country);
  return [...new Set([...visitedCountries, ...user.followedCountries])];
}

// Shorter parts of a name, such as "Le" or "de", are also common words.
const NAME_WORD = /[^\s.,;:!?()"'’«»-]{3,}/g;

function redactName(text, name) {
  const nameWords = (name.match(NAME_WORD) ?? []).map(normalizeSearchText);
  return text
    .replaceAll(name, "[…]")
    .replace(NAME_WORD, (word) =>
      nameWords.includes(normalizeSearchText(word)) ? "[…]" : word,
    );
}

/** The fields of an alert that a risk report provides, without its author's name. */
export const draftAlertFromReport = (report) => ({
  country: report.country,
  category: report.category === "medical" ? "health" : "security",
  severity: report.severity,
  body: redactName(report.description, report.authorName),
});
