import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { addDays } from "../../rules/calendarDates.js";
import { getTodayRange } from "../../rules/trips.js";

/** A leg whose dates are offsets, in days, from today in its country. */
export function buildLeg(
  now,
  { country = "KE", city = "Nairobi", startOffset = -1, endOffset = 3 } = {},
) {
  const today = getTodayRange(country, now).latestDate;
  return {
    country,
    city,
    startDate: addDays(today, startOffset),
    endDate: addDays(today, endOffset),
  };
}

/** Saves a new trip through the API and returns it. */
export async function createTrip(traveller, legs, title = "Site visits") {
  const { status, body } = await traveller.put(`/trips/${randomUUID()}`, {
    title,
    legs,
  });
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}
