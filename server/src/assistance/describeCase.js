import { describePositions } from "../towns/describePositions.js";
import { findCurrentTrip } from "../trips/queries.js";
import { listCaseEvents } from "./caseQueries.js";

/** Adds a case's events and, for an operator, where the traveller is and why. */
export async function describeCase(db, reader, assistCase, now) {
  const events = await listCaseEvents(db, assistCase.id);
  if (reader.role !== "operator") return { ...assistCase, events };

  const positions = assistCase.lat === null ? [] : [assistCase];
  const [[vicinity = null], currentTrip] = await Promise.all([
    describePositions(db, positions),
    // An old case must not reveal where its traveller is today.
    assistCase.status === "closed"
      ? null
      : findCurrentTrip(db, assistCase.userId, now),
  ]);
  return { ...assistCase, events, vicinity, currentTrip };
}
