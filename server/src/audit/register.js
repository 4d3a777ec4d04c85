import { DAY_MS } from "@portolan/rules/durations.js";
import { deleteAuditEntriesBefore } from "./queries.js";
import { addAuditRoutes } from "./routes.js";

const AUDIT_RETENTION_MS = 730 * DAY_MS;

export function registerAudit(context) {
  addAuditRoutes(context);
  context.sweeps.add("hourly", (now) =>
    deleteAuditEntriesBefore(context.db, new Date(now - AUDIT_RETENTION_MS)),
  );
}
