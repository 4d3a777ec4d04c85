import { DAY_MS } from "@portolan/rules/durations.js";
import { deleteAuditEntriesBefore } from "../audit/queries.js";
import { addAuditRoutes } from "../audit/routes.js";
import { addOrganisationRoutes } from "./routes.js";

const AUDIT_RETENTION_MS = 730 * DAY_MS;

export function registerOrganisations(context) {
  addOrganisationRoutes(context);
  addAuditRoutes(context);
  context.sweeps.add("hourly", (now) =>
    deleteAuditEntriesBefore(context.db, new Date(now - AUDIT_RETENTION_MS)),
  );
}
