import { ROLES } from "@portolan/rules/accounts.js";
import { countrySchema } from "@portolan/rules/fields.js";
import { emergencyCorrectionSchema } from "@portolan/rules/schemas/emergencyCorrections.js";
import * as z from "zod";
import { getChangeType } from "../audit/getChangeType.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { parseInput } from "../http/parseInput.js";
import { publishEvent } from "../realtime/publishEvent.js";
import {
  deleteCorrection,
  findCorrection,
  listCorrections,
  saveCorrection,
} from "./emergencyNumberQueries.js";

const paramsSchema = z.object({ country: countrySchema });

/** Logs a change, and tells the organisation's open apps to refetch. */
async function announceChange(tx, admin, action, details, now) {
  const { id: actorId, orgId } = admin;
  await recordAuditEntry(tx, { orgId, actorId, action, details }, now);
  await publishEvent(tx, "emergencyNumbers.changed", { orgId });
}

async function correctNumbers(tx, admin, { country, numbers }, now) {
  const before = await findCorrection(tx, admin.orgId, country);
  const after = await saveCorrection(
    tx,
    admin.orgId,
    { country, numbers },
    now,
  );
  if (getChangeType(before, after)) {
    const details = { country, numbers: numbers.map(({ number }) => number) };
    await announceChange(tx, admin, "emergencyNumbers.updated", details, now);
  }
  return after;
}

async function resetNumbers(tx, admin, country, now) {
  if (await deleteCorrection(tx, admin.orgId, country)) {
    await announceChange(tx, admin, "emergencyNumbers.reset", { country }, now);
  }
}

export function addEmergencyNumberRoutes({ router, access, db, clock }) {
  const allowSignedIn = access.allowRoles(...ROLES);
  const allowAdmin = access.allowRoles("admin");

  // There is at most one correction per country, so one page holds them all.
  router.get("/emergency-numbers", allowSignedIn, async (req, res) => {
    res.json({ items: await listCorrections(db, req.user.orgId), next: null });
  });

  router.put("/emergency-numbers/:country", allowAdmin, async (req, res) => {
    const { country } = parseInput(paramsSchema, req.params);
    const { numbers } = parseInput(emergencyCorrectionSchema, req.body);
    const correction = await db.transaction((tx) =>
      correctNumbers(tx, req.user, { country, numbers }, clock.now()),
    );
    res.json(correction);
  });

  router.delete("/emergency-numbers/:country", allowAdmin, async (req, res) => {
    const { country } = parseInput(paramsSchema, req.params);
    await db.transaction((tx) =>
      resetNumbers(tx, req.user, country, clock.now()),
    );
    res.json({ country, deleted: true });
  });
}
