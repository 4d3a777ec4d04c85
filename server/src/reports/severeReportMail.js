import { MAIL_PRIORITY } from "../mail/createMailQueue.js";
import { findVisibleReport } from "./queries.js";
import { REPORT_TEXT } from "./reportText.js";

/**
 * Mail leaves the product's control, so it carries no description or position.
 * @type {import("../mail/createMailQueue.js").MailTemplate}
 */
export const severeReportMail = {
  name: "severeReport",
  priority: MAIL_PRIORITY.emergency,

  async compose({ db, settings }, recipient, { reportId }) {
    const report = await findVisibleReport(db, recipient, reportId);
    if (!report) return null;

    const { mail, categories } = REPORT_TEXT[recipient.locale];
    const localTime = report.createdAt.toLocaleString(mail.dateLocale, {
      dateStyle: "long",
      timeStyle: "short",
      timeZone: report.vicinity.timeZone,
    });
    return {
      subject: mail.formatSubject(
        categories[report.category],
        report.authorName,
      ),
      paragraphs: [mail.formatIntroduction(report.authorName, localTime)],
      actions: [
        {
          label: mail.action,
          url: `${settings.publicUrl}/app/reports/${report.id}`,
        },
      ],
    };
  },
};
