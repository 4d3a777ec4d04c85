import { acquireLock } from "../../db/acquireLock.js";
import { deleteImportedPlaces, upsertPlaces } from "../queries.js";
import { readWorldAirports } from "../readWorldAirports.js";

/**
 * Deletes the places of one source, and restores the bundled airports that they had replaced.
 * @param {{source: string, country?: string}} filter
 * @returns {Promise<{removed: number}>}
 */
export async function removeImportedPlaces({ db, clock }, filter) {
  const bundledAirports = await readWorldAirports();
  return db.transaction(async (tx) => {
    await acquireLock(tx, "places");
    const deletedPlaces = await deleteImportedPlaces(tx, filter);
    const deletedCodes = new Set(
      deletedPlaces.map((place) => place.airportCode),
    );
    const replacedAirports = bundledAirports.filter(
      ({ airportCode, source }) =>
        deletedCodes.has(airportCode) && source !== filter.source,
    );
    await upsertPlaces(tx, null, replacedAirports, clock.now());
    return { removed: deletedPlaces.length };
  });
}
