import { getCountryName } from "@portolan/rules/countries/names.js";
import { formatCoordinates } from "@portolan/rules/geometry.js";
import { MAIL_PRIORITY } from "../mail/createMailQueue.js";
import { findVisibleReport } from "./queries.js";
import { REPORT_TEXT } from "./reportText.js";

function formatLocation({ lat, lng, country, vicinity: { town } }, locale) {
  return [
    town && REPORT_TEXT[locale].mail.formatNearTown(town.name),
    country && getCountryName(country, locale),
    formatCoordinates({ lat, lng }),
  ]
    .filter(Boolean)
    .join("\n");
}

/** @type {import("../mail/createMailQueue.js").MailTemplate} */
export const severeReportMail = {
  name: "severeReport",
  priority: MAIL_PRIORITY.emergency,

  async compose({ db, settings }, recipient, { reportId }) {
    const report = await findVisibleReport(db, recipient, reportId);
    if (!report) return null;

    const { mail, categories } = REPORT_TEXT[recipient.locale];
    const localTime = report.createdAt.toLocaleString(recipient.locale, {
      dateStyle: "long",
      timeStyle: "short",
      timeZone: report.vicinity.timeZone,
    });
    return {
      subject: mail.formatSubject(
        categories[report.category],
        report.authorName,
      ),
      paragraphs: [
        mail.formatIntroduction(report.authorName, localTime),
        report.description,
        formatLocation(report, recipient.locale),
      ],
      actions: [
        {
          label: mail.action,
          url: `${settings.publicUrl}/app/reports/${report.id}`,
        },
      ],
    };
  },
};
