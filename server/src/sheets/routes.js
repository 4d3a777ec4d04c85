import { ROLES } from "@portolan/rules/accounts.js";
import { allowBlank, idSchema } from "@portolan/rules/fields.js";
import {
  sheetCountrySchema,
  sheetSchema,
} from "@portolan/rules/schemas/sheets.js";
import { localizeSheet } from "@portolan/rules/sheets.js";
import * as z from "zod";
import { createCursorSchema } from "../http/pagination.js";
import { parseInput } from "../http/parseInput.js";
import { listSheets } from "./queries.js";
import {
  deleteOwnSheet,
  saveOwnSheet,
  setStarterSheetHidden,
} from "./writes.js";

const listQuerySchema = z.object({
  country: allowBlank(sheetCountrySchema),
  cursor: createCursorSchema([sheetCountrySchema, idSchema]),
});

const visibilitySchema = z.object({ hidden: z.boolean() });

export function addSheetRoutes({ router, access, db, clock }) {
  const allowAdmin = access.allowRoles("admin");

  router.get("/sheets", access.allowRoles(...ROLES), async (req, res) => {
    const { orgId, role, locale } = req.user;
    const query = parseInput(listQuerySchema, req.query);
    const includeHidden = role === "admin";
    const page = await listSheets(db, orgId, { ...query, includeHidden });
    const items = page.items.map((sheet) => localizeSheet(sheet, locale));
    res.json({ ...page, items });
  });

  router.put("/sheets/:id", allowAdmin, async (req, res) => {
    const input = { ...parseInput(sheetSchema, req.body), id: req.params.id };
    const sheet = await db.transaction((tx) =>
      saveOwnSheet(tx, req.user, input, clock.now()),
    );
    res.json(sheet);
  });

  router.delete("/sheets/:id", allowAdmin, async (req, res) => {
    const { id } = req.params;
    await db.transaction((tx) => deleteOwnSheet(tx, req.user, id, clock.now()));
    res.json({ id, deleted: true });
  });

  router.put("/sheets/:id/visibility", allowAdmin, async (req, res) => {
    const { id } = req.params;
    const { hidden } = parseInput(visibilitySchema, req.body);
    const sheet = await db.transaction((tx) =>
      setStarterSheetHidden(tx, req.user, { id, hidden }, clock.now()),
    );
    res.json(sheet);
  });
}
