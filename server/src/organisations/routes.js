import { organisationSchema } from "@portolan/rules/schemas/accounts.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { parseInput } from "../http/parseInput.js";
import {
  countOrganisationMail,
  findMailOutage,
  listMailFailures,
} from "../mail/statusQueries.js";
import { publishIds } from "../realtime/publishEvent.js";
import {
  findOrganisation,
  listSignedInUserIds,
  updateOrganisation,
} from "./queries.js";

export function addOrganisationRoutes({ router, access, db, clock }) {
  const allowAdmin = access.allowRoles("admin");

  router.patch("/organisation", allowAdmin, async (req, res) => {
    const { id: actorId, orgId, organisation } = req.user;
    const fields = parseInput(organisationSchema.partial(), req.body);
    const changes = Object.entries(fields)
      .map(([field, to]) => ({ field, from: organisation[field], to }))
      .filter(({ from, to }) => from !== to);

    if (changes.length > 0) {
      await db.transaction(async (tx) => {
        await updateOrganisation(tx, orgId, fields);
        await recordAuditEntry(
          tx,
          {
            orgId,
            actorId,
            action: "organisation.updated",
            details: { changes },
          },
          clock.now(),
        );
        // The user record carries the number that Call dials.
        await publishIds(
          tx,
          "users.changed",
          await listSignedInUserIds(tx, orgId),
        );
      });
    }
    res.json(await findOrganisation(db, orgId));
  });

  router.get("/organisation/mail", allowAdmin, async (req, res) => {
    const counts = await countOrganisationMail(db, req.user.orgId);
    res.json({
      ...counts,
      // With nothing waiting, an outage concerns another organisation's mail.
      outage: counts.waitingCount > 0 ? await findMailOutage(db) : null,
      failures: await listMailFailures(db, req.user.orgId),
    });
  });
}
