import { acquireLock } from "../../db/acquireLock.js";
import { deleteClosedPlaces } from "../queries.js";
import { readPlaceFile } from "./readPlaceFile.js";
import { savePlaces } from "./savePlaces.js";

/**
 * Imports a file for every organisation, in one transaction.
 * @param {{type?, source?, date?, reportProgress: (message: string) => void}} options
 * @returns {Promise<{created, updated, removed, skipped, skippedByReason}>}
 */
export async function importPlaces({ db, clock }, filePath, options) {
  const { places, closedPlaces, skipCounts } = await readPlaceFile(
    filePath,
    options,
  );
  return db.transaction(async (tx) => {
    // Two imports that share places would otherwise deadlock.
    await acquireLock(tx, "places");
    const removed = await deleteClosedPlaces(tx, closedPlaces);
    const created = await savePlaces(
      tx,
      places,
      clock.now(),
      options.reportProgress,
    );
    await tx.query("ANALYZE places");
    return {
      created,
      updated: places.length - created,
      removed,
      skipped: Object.values(skipCounts).reduce((sum, count) => sum + count, 0),
      skippedByReason: skipCounts,
    };
  });
}
