import { MAX_MEMBER_FILE_BYTES } from "@portolan/rules/members.js";
import { featuresSchema } from "@portolan/rules/schemas/accounts.js";
import { memberSelectionSchema } from "@portolan/rules/schemas/members.js";
import express from "express";
import * as z from "zod";
import { ApiError } from "../http/ApiError.js";
import { parseInput } from "../http/parseInput.js";
import { changeMembers } from "./changeMembers.js";
import { importMembers } from "./importMembers.js";
import { resendInvitations } from "./invitations.js";
import { listMembers, lockMembers } from "./queries.js";

const bulkChangeSchema = memberSelectionSchema.safeExtend({
  features: featuresSchema,
});

// Strict, so that a misspelt dryRun is refused instead of importing.
const importQuerySchema = z.strictObject({
  dryRun: z.stringbool().default(false),
});

const readFileBody = express.raw({
  type: () => true,
  limit: MAX_MEMBER_FILE_BYTES,
});

const toCriteria = ({ filter, ...idLists }) => ({ ...filter, ...idLists });

export function addBulkMemberRoutes(context) {
  const { router, access, db } = context;
  const allowAdmin = access.allowRoles("admin");

  router.patch("/members", allowAdmin, async (req, res) => {
    const { features, ...selection } = parseInput(bulkChangeSchema, req.body);
    const updated = await db.transaction(async (tx) => {
      await lockMembers(tx, req.user.orgId);
      const members = await listMembers(
        tx,
        req.user.orgId,
        toCriteria(selection),
      );
      const requests = members.map((member) => ({
        member,
        changes: { features },
      }));
      return changeMembers(context, tx, req.user, requests);
    });
    res.json({ updated });
  });

  router.post("/members/invitations", allowAdmin, async (req, res) => {
    const criteria = toCriteria(parseInput(memberSelectionSchema, req.body));
    res.json({ queued: await resendInvitations(context, req.user, criteria) });
  });

  router.post("/members/import", allowAdmin, readFileBody, async (req, res) => {
    const { dryRun } = parseInput(importQuerySchema, req.query);
    if (!Buffer.isBuffer(req.body)) {
      throw new ApiError("invalid", "Body must be a text/csv file");
    }
    res.json(
      await importMembers(context, req.user, req.body, { isDryRun: dryRun }),
    );
  });
}
