import { findCountryAt } from "./countries/findCountryAt.js";
import { HOUR_MS } from "./durations.js";
import { findCurrentLeg } from "./trips.js";

const MAX_POSITION_AGE_MS = HOUR_MS;

/**
 * The traveller's country: from a recent position, else today's leg, else their choice.
 * @param {object} sources
 * @param {{lat, lng, recordedAt}|null} sources.position
 * @param {object[]} sources.trips
 * @param {string|null} sources.chosenCountry
 * @returns {{country: string|null, basis: "position"|"trip"|"choice"|null}}
 */
export function resolveCurrentCountry({ position, trips, chosenCountry }, now) {
  const isPositionRecent =
    position && now - new Date(position.recordedAt) <= MAX_POSITION_AGE_MS;
  const positionCountry = isPositionRecent && findCountryAt(position);
  if (positionCountry) return { country: positionCountry, basis: "position" };

  const leg = findCurrentLeg(trips, now);
  if (leg) return { country: leg.country, basis: "trip" };

  if (chosenCountry) return { country: chosenCountry, basis: "choice" };
  return { country: null, basis: null };
}
