import { NAIROBI, openCase, postMessage } from "./cases.js";
import { createImage, postReport, putPhoto } from "./reports.js";
import { createFix, startSession } from "./tracking.js";
import { buildLeg, createTrip } from "./trips.js";

/** Gives the organisation's traveller a trip, a track, an answered case and a report with a photo. */
export async function createTravellerRecords({ traveller, operator }) {
  const now = new Date();
  await createTrip(traveller, [buildLeg(now)]);

  const session = await startSession(traveller, now);
  await session.postFixes([createFix(now)]);

  const caseId = await openCase(traveller, NAIROBI);
  await postMessage(operator, caseId, { text: "Stay where you are" });

  const report = await postReport(traveller);
  await putPhoto(traveller, report.id, await createImage().jpeg().toBuffer());
  return { caseId, sessionId: session.id, reportId: report.id };
}
