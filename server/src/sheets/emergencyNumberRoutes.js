import { ROLES } from "@portolan/rules/accounts.js";
import { emergencyCorrectionSchema } from "@portolan/rules/emergencyCorrections.js";
import { countrySchema } from "@portolan/rules/fields.js";
import * as z from "zod";
import { parseInput } from "../http/parseInput.js";
import { publishEvent } from "../realtime/publishEvent.js";
import {
  deleteCorrection,
  listCorrections,
  saveCorrection,
} from "./emergencyNumberQueries.js";

const paramsSchema = z.object({ country: countrySchema });

export function addEmergencyNumberRoutes({ router, access, db, clock }) {
  const allowSignedIn = access.allowRoles(...ROLES);
  const allowAdmin = access.allowRoles("admin");

  // There is at most one correction per country, so one page holds them all.
  router.get("/emergency-numbers", allowSignedIn, async (req, res) => {
    res.json({ items: await listCorrections(db, req.user.orgId), next: null });
  });

  router.put("/emergency-numbers/:country", allowAdmin, async (req, res) => {
    const { orgId } = req.user;
    const { country } = parseInput(paramsSchema, req.params);
    const { numbers } = parseInput(emergencyCorrectionSchema, req.body);
    const correction = await db.transaction(async (tx) => {
      await publishEvent(tx, "emergencyNumbers.changed", { orgId });
      return saveCorrection(tx, orgId, { country, numbers }, clock.now());
    });
    res.json(correction);
  });

  router.delete("/emergency-numbers/:country", allowAdmin, async (req, res) => {
    const { orgId } = req.user;
    const { country } = parseInput(paramsSchema, req.params);
    await db.transaction(async (tx) => {
      await publishEvent(tx, "emergencyNumbers.changed", { orgId });
      await deleteCorrection(tx, orgId, country);
    });
    res.json({ country, deleted: true });
  });
}
