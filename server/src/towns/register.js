import { loadOnce } from "../db/loadOnce.js";
import { insertTowns } from "./queries.js";
import { readWorldTowns } from "./readWorldTowns.js";
import { addTownRoutes } from "./routes.js";

export async function registerTowns(context) {
  addTownRoutes(context);
  await loadOnce(context, "towns", async (tx) => {
    await insertTowns(tx, await readWorldTowns());
    await tx.query("ANALYZE towns");
  });
}
