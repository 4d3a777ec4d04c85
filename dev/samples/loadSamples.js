import { createSampleAccounts } from "./accounts.js";
import { loadSampleAlerts } from "./alerts.js";
import { loadSampleCases } from "./assistance.js";
import { loadSamplePlaces } from "./places.js";
import { loadSampleReports } from "./reports.js";
import { loadSampleRollCalls } from "./rollCalls.js";
import { signInSampleMembers } from "./signInSampleMembers.js";
import { startSampleTracking } from "./tracking.js";
import { loadSampleTrips } from "./trips.js";

/**
 * Fills an empty database with the sample company, through the API, and sets its
 * travellers moving.
 * @returns {Promise<() => void>} stops the moving travellers
 */
export async function loadSamples(context, serverUrl) {
  const { rowCount } = await context.db.query("SELECT FROM organisations");
  const isEmpty = rowCount === 0;
  if (isEmpty) await createSampleAccounts(context.db);

  const samples = { context, members: await signInSampleMembers(serverUrl) };
  const stopTracking = await startSampleTracking(samples);
  if (isEmpty) {
    await loadSamplePlaces(samples);
    await loadSampleTrips(samples);
    await loadSampleAlerts(samples);
    await loadSampleCases(samples);
    await loadSampleReports(samples);
    await loadSampleRollCalls(samples);
  }
  return stopTracking;
}
