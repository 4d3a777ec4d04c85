import { getRetentionCutoff } from "@portolan/rules/tracking.js";
import { deletePositionsReceivedBefore } from "./answerQueries.js";
import { addAnswerRoutes } from "./answerRoutes.js";
import { addRollCallFrames } from "./frames.js";
import { helpRequestMail, rollCallMail } from "./mailTemplates.js";
import { addRollCallRoutes } from "./routes.js";
import { addWhereaboutsRoutes } from "./whereaboutsRoutes.js";

export function registerRollCalls(context) {
  const { db, mail, sweeps } = context;
  addWhereaboutsRoutes(context);
  addRollCallRoutes(context);
  addAnswerRoutes(context);
  addRollCallFrames(context);

  mail.addTemplate(rollCallMail);
  mail.addTemplate(helpRequestMail);
  sweeps.add("hourly", (now) =>
    deletePositionsReceivedBefore(db, getRetentionCutoff(now)),
  );
}
