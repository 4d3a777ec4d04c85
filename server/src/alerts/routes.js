import { ROLES } from "@portolan/rules/accounts.js";
import { allowBlank, countrySchema } from "@portolan/rules/fields.js";
import {
  alertContentSchema,
  newAlertSchema,
} from "@portolan/rules/schemas/alerts.js";
import * as z from "zod";
import { requireFound } from "../http/ApiError.js";
import { timeCursorSchema } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { listAudience, listAudienceCountries } from "./audience.js";
import { correctAlert, publishAlert, withdrawAlert } from "./publishing.js";
import {
  findReadableAlert,
  listCurrentAlerts,
  listPublishedAlerts,
} from "./queries.js";

const pageQuerySchema = z.object({
  cursor: timeCursorSchema,
});
const currentQuerySchema = pageQuerySchema.extend({
  country: allowBlank(countrySchema),
});
const publishedQuerySchema = pageQuerySchema.extend({
  status: z.enum(["current", "ended"]).default("current"),
});
const reachQuerySchema = z.object({ country: countrySchema });

export function addAlertRoutes(context) {
  const { router, access, db, clock } = context;
  const allowSignedIn = access.allowRoles(...ROLES);
  const allowAdmin = access.allowRoles("admin");

  router.get("/alerts", allowSignedIn, async (req, res) => {
    const { country, cursor } = parseInput(currentQuerySchema, req.query);
    const filter = { countries: country && [country], cursor };
    res.json(await listCurrentAlerts(db, req.user.orgId, filter, clock.now()));
  });

  router.get("/alerts/inbox", allowSignedIn, async (req, res) => {
    const { cursor } = parseInput(pageQuerySchema, req.query);
    const now = clock.now();
    const countries = await listAudienceCountries(db, req.user, now);
    const filter = { countries, cursor, isSummary: true };
    const page = await listCurrentAlerts(db, req.user.orgId, filter, now);
    res.json({ ...page, countries });
  });

  router.get("/alerts/published", allowAdmin, async (req, res) => {
    const filter = parseInput(publishedQuerySchema, req.query);
    res.json(
      await listPublishedAlerts(db, req.user.orgId, filter, clock.now()),
    );
  });

  router.get("/alerts/reach", allowAdmin, async (req, res) => {
    const { country } = parseInput(reachQuerySchema, req.query);
    const scope = { orgId: req.user.orgId, country };
    const audience = await listAudience(db, scope, clock.now());
    res.json({ count: audience.length });
  });

  router.get("/alerts/:id", allowSignedIn, async (req, res) => {
    const alert = await findReadableAlert(db, req.user.orgId, req.params.id);
    res.json(requireFound(alert, "Alert"));
  });

  router.post("/alerts", allowAdmin, async (req, res) => {
    const input = parseInput(newAlertSchema, req.body);
    res.json(await publishAlert(context, req.user, input));
  });

  router.put("/alerts/:id", allowAdmin, async (req, res) => {
    const content = parseInput(alertContentSchema, req.body);
    res.json(await correctAlert(context, req.user, req.params.id, content));
  });

  router.post("/alerts/:id/withdraw", allowAdmin, async (req, res) => {
    res.json(await withdrawAlert(context, req.user, req.params.id));
  });
}
