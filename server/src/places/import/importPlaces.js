import { deleteClosedPlaces, upsertPlaces } from "../queries.js";
import { readPlaceFile } from "./readPlaceFile.js";

const BATCH_SIZE = 10_000;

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
    await tx.query("SELECT pg_advisory_xact_lock(hashtext('places'))");
    const removed = await deleteClosedPlaces(tx, closedPlaces);
    let created = 0;
    for (let start = 0; start < places.length; start += BATCH_SIZE) {
      const batch = places.slice(start, start + BATCH_SIZE);
      const rows = await upsertPlaces(tx, null, batch, clock.now());
      created += rows.filter((row) => row.isCreated).length;
      options.reportProgress(
        `Saving places: ${start + batch.length} of ${places.length}`,
      );
    }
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
