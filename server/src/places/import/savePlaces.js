import { upsertPlaces } from "../queries.js";

const BATCH_SIZE = 10_000;

const compareByRegion = (a, b) =>
  (a.country ?? "").localeCompare(b.country ?? "") || a.lat - b.lat;

/**
 * Stores places for every organisation. Neighbours are written together, so that a
 * search in one region reads few pages of the table.
 * @returns {Promise<number>} how many of `places` are new
 */
export async function savePlaces(db, places, now, reportProgress) {
  const sortedPlaces = places.toSorted(compareByRegion);
  let createdCount = 0;
  for (let start = 0; start < places.length; start += BATCH_SIZE) {
    const batch = sortedPlaces.slice(start, start + BATCH_SIZE);
    const rows = await upsertPlaces(db, null, batch, now);
    createdCount += rows.filter((row) => row.isCreated).length;
    reportProgress(
      `Saving places: ${start + batch.length} of ${places.length}`,
    );
  }
  return createdCount;
}
