import { ROLES } from "@portolan/rules/accounts.js";
import { createRateLimit } from "../http/rateLimits.js";
import { ACTION_SECTIONS, OWN_RECORD_SECTIONS } from "./exportSections.js";

const EXPORT_RATE_LIMIT = { limit: 10, windowSeconds: 60 * 60 };

async function readSections(db, sections, userId) {
  const rowsByName = {};
  for (const [name, section] of Object.entries(sections)) {
    const { table, condition = "user_id = $1", columns = "*" } = section;
    rowsByName[name] = await db.queryRows(
      `SELECT ${columns} FROM ${table} WHERE ${condition}`,
      [userId],
    );
  }
  return rowsByName;
}

/** Lets a member download what the server holds on them. */
export function addExportRoute({ router, access, db, clock }) {
  const countExport = createRateLimit(EXPORT_RATE_LIMIT);

  router.get("/me/export", access.allowRoles(...ROLES), async (req, res) => {
    await countExport(req.user.id);
    res.json({
      exportedAt: clock.now(),
      profile: req.user,
      records: await readSections(db, OWN_RECORD_SECTIONS, req.user.id),
      actions: await readSections(db, ACTION_SECTIONS, req.user.id),
    });
  });
}
