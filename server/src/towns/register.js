import { hasTowns, insertTowns } from "./queries.js";
import { readWorldTowns } from "./readWorldTowns.js";
import { addTownRoutes } from "./routes.js";

const loadTownsOnce = ({ db, log }) =>
  db.transaction(async (tx) => {
    await tx.query("SELECT pg_advisory_xact_lock(hashtext('towns'))");
    if (await hasTowns(tx)) return;
    const { rowCount } = await insertTowns(tx, await readWorldTowns());
    await tx.query("ANALYZE towns");
    log.info({ rowCount }, "towns loaded");
  });

export async function registerTowns(context) {
  addTownRoutes(context);
  await loadTownsOnce(context);
}
