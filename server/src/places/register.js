import { loadOnce } from "../db/loadOnce.js";
import { addOwnPlaceRoutes } from "./ownPlaceRoutes.js";
import { upsertPlaces } from "./queries.js";
import { readWorldAirports } from "./readWorldAirports.js";
import { addPlaceRoutes } from "./routes.js";

export async function registerPlaces(context) {
  addPlaceRoutes(context);
  addOwnPlaceRoutes(context);
  await loadOnce(context, "airports", async (tx) => {
    const airports = await readWorldAirports();
    await upsertPlaces(tx, null, airports, context.clock.now());
    await tx.query("ANALYZE places");
  });
}
