import { isAlertCurrent, localizeAlert } from "@portolan/rules/alerts.js";
import { getCountryName } from "@portolan/rules/countries/names.js";
import { MAIL_PRIORITY } from "../mail/createMailQueue.js";
import { findReadableAlert } from "./queries.js";

// A correction can lower the severity of an alert whose mail is still queued.
const TONE_BY_SEVERITY = {
  1: "neutral",
  2: "neutral",
  3: "warning",
  4: "danger",
};

const TEXT_BY_LOCALE = {
  en: {
    severities: { 1: "Low", 2: "Moderate", 3: "High", 4: "Critical" },
    categories: { security: "Security alert", health: "Health alert" },
    reason:
      "You are receiving this alert because you follow this country or have a trip there today.",
    action: "Open in Portolan",
  },
  fr: {
    severities: { 1: "Faible", 2: "Modérée", 3: "Élevée", 4: "Critique" },
    categories: { security: "Alerte sécurité", health: "Alerte santé" },
    reason:
      "Vous recevez cette alerte parce que vous suivez ce pays ou que vous y êtes en voyage aujourd’hui.",
    action: "Ouvrir dans Portolan",
  },
};

/** @type {import("../mail/createMailQueue.js").MailTemplate} */
export const alertMail = {
  name: "alert",
  priority: MAIL_PRIORITY.alert,

  async compose({ db, clock, settings }, { orgId, locale }, { alertId }) {
    const alert = await findReadableAlert(db, orgId, alertId);
    if (!isAlertCurrent(alert, clock.now())) return null;

    const text = TEXT_BY_LOCALE[locale];
    const { title, body } = localizeAlert(alert, locale);
    const countryName = getCountryName(alert.country, locale);
    const severity = text.severities[alert.severity];
    return {
      subject: `[${severity}] ${countryName} – ${title}`,
      badge: {
        label: `${severity} · ${text.categories[alert.category]} · ${countryName}`,
        tone: TONE_BY_SEVERITY[alert.severity],
      },
      heading: title,
      paragraphs: [body],
      actions: [
        {
          label: text.action,
          url: `${settings.publicUrl}/app/alert/${alert.id}`,
        },
      ],
      notes: [text.reason],
    };
  },
};
