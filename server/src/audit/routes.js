import { idSchema } from "@portolan/rules/fields.js";
import * as z from "zod";
import { createCursorSchema } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { listAuditEntries } from "./queries.js";

const pageQuerySchema = z.object({
  memberId: idSchema.optional(),
  cursor: createCursorSchema([z.int()]),
});

export function addAuditRoutes({ router, access, db }) {
  router.get("/audit-entries", access.allowRoles("admin"), async (req, res) => {
    const filter = parseInput(pageQuerySchema, req.query);
    res.json(await listAuditEntries(db, req.user.orgId, filter));
  });
}
