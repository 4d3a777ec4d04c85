import { findReport } from "./queries.js";
import { addReportRoutes } from "./routes.js";
import { severeReportMail } from "./severeReportMail.js";

const EVENT_TYPES = ["report.new", "report.photo", "report.status"];

export function registerReports(context) {
  const { db, events, sockets, mail } = context;
  addReportRoutes(context);
  mail.addTemplate(severeReportMail);

  for (const type of EVENT_TYPES) {
    events.subscribe(type, async ({ id }) => {
      const report = await findReport(db, id);
      // The author may have been erased since the event was published.
      if (!report) return;
      const recipients = [
        ...sockets.findByUser(report.userId),
        ...sockets.findByRole(report.orgId, "admin"),
      ];
      sockets.send(recipients, type, report);
    });
  }
}
