import { addOwnPlaceRoutes } from "./ownPlaceRoutes.js";
import { claimPlaceSet, upsertPlaces } from "./queries.js";
import { readWorldAirports } from "./readWorldAirports.js";
import { addPlaceRoutes } from "./routes.js";

const loadAirportsOnce = ({ db, clock, log }) =>
  db.transaction(async (tx) => {
    if (!(await claimPlaceSet(tx, "airports"))) return;
    const airports = await readWorldAirports();
    await upsertPlaces(tx, null, airports, clock.now());
    await tx.query("ANALYZE places");
    log.info({ rowCount: airports.length }, "airports loaded");
  });

export async function registerPlaces(context) {
  addPlaceRoutes(context);
  addOwnPlaceRoutes(context);
  await loadAirportsOnce(context);
}
