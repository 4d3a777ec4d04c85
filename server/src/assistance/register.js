import { forwardCaseFrames } from "./caseFrames.js";
import { addCaseRoutes } from "./caseRoutes.js";
import { addConversationRoutes } from "./conversationRoutes.js";
import { TEMPLATE_BY_ROLE } from "./mailTemplates.js";
import { purgeCasePositions } from "./purgeCasePositions.js";
import { queueDueMail } from "./queueDueMail.js";
import { releaseOrphanedCases } from "./releaseOrphanedCases.js";

export function registerAssistance(context) {
  const { access, db, mail, sweeps } = context;
  addConversationRoutes(context);
  addCaseRoutes(context);
  forwardCaseFrames(context);
  access.addChangeHandler(releaseOrphanedCases);
  for (const template of Object.values(TEMPLATE_BY_ROLE)) {
    mail.addTemplate(template);
  }
  sweeps.add("everyMinute", (now) => queueDueMail(context, now));
  sweeps.add("hourly", (now) => purgeCasePositions(db, now));
}
