import { ROLES } from "@portolan/rules/accounts.js";
import { allowBlank, idSchema } from "@portolan/rules/fields.js";
import {
  localizeSheet,
  sheetCountrySchema,
  sheetSchema,
} from "@portolan/rules/sheets.js";
import * as z from "zod";
import { ApiError, requireFound } from "../http/ApiError.js";
import { createCursorSchema } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { publishEvent } from "../realtime/publishEvent.js";
import {
  deleteSheet,
  findSheet,
  listSheets,
  saveSheet,
  setSheetHidden,
} from "./queries.js";

const listQuerySchema = z.object({
  country: allowBlank(sheetCountrySchema),
  cursor: createCursorSchema([sheetCountrySchema, idSchema]),
});

const visibilitySchema = z.object({ hidden: z.boolean() });

export function addSheetRoutes({ router, access, db, clock }) {
  const allowAdmin = access.allowRoles("admin");

  /** Runs `write(tx)`, then tells the organisation's open apps to refetch. */
  const writeAndPublish = (orgId, write) =>
    db.transaction(async (tx) => {
      const result = await write(tx);
      await publishEvent(tx, "sheets.changed", { orgId });
      return result;
    });

  router.get("/sheets", access.allowRoles(...ROLES), async (req, res) => {
    const { orgId, role, locale } = req.user;
    const query = parseInput(listQuerySchema, req.query);
    const includeHidden = role === "admin";
    const page = await listSheets(db, orgId, { ...query, includeHidden });
    const items = page.items.map((sheet) => localizeSheet(sheet, locale));
    res.json({ ...page, items });
  });

  router.put("/sheets/:id", allowAdmin, async (req, res) => {
    const { orgId } = req.user;
    const sheet = { ...parseInput(sheetSchema, req.body), id: req.params.id };
    const saved = await writeAndPublish(orgId, async (tx) =>
      requireFound(await saveSheet(tx, orgId, sheet, clock.now()), "Sheet"),
    );
    res.json(saved);
  });

  router.delete("/sheets/:id", allowAdmin, async (req, res) => {
    const { orgId } = req.user;
    const { id } = req.params;
    await writeAndPublish(orgId, async (tx) => {
      await deleteSheet(tx, orgId, id);
      // A repeated delete succeeds; a sheet that remains has another owner.
      if (await findSheet(tx, orgId, id)) {
        throw new ApiError("not_found", "Sheet not found");
      }
    });
    res.json({ id, deleted: true });
  });

  router.put("/sheets/:id/visibility", allowAdmin, async (req, res) => {
    const { orgId } = req.user;
    const { hidden } = parseInput(visibilitySchema, req.body);
    const sheet = await findSheet(db, orgId, req.params.id);
    if (sheet?.orgId !== null) {
      throw new ApiError("not_found", "Starter sheet not found");
    }
    await writeAndPublish(orgId, (tx) =>
      setSheetHidden(tx, orgId, sheet.id, hidden),
    );
    res.json({ ...sheet, hidden });
  });
}
