import { countDaysBetween, getDateInTimeZone } from "./calendarDates.js";
import { getCountryTimeZones } from "./countries/facts.js";

export const MAX_LEGS_PER_TRIP = 50;

/** The sort is stable, so legs that start on one day keep their entry order. */
export const sortByStartDate = (records) =>
  [...records].sort((a, b) => countDaysBetween(b.startDate, a.startDate));

/** The first start date and last end date of sorted `legs`. */
export const getTripSpan = (legs) => ({
  startDate: legs[0].startDate,
  endDate: legs
    .map((leg) => leg.endDate)
    .sort()
    .at(-1),
});

/** The trip's distinct countries, in travel order. */
export const listTripCountries = (trip) => [
  ...new Set(trip.legs.map((leg) => leg.country)),
];

/**
 * Today's date across a country's time zones. The two differ around midnight
 * in a country with several zones.
 * @returns {{earliestDate: string, latestDate: string}}
 */
export function getTodayRange(country, now) {
  const dates = getCountryTimeZones(country)
    .map((timeZone) => getDateInTimeZone(now, timeZone))
    .sort();
  return { earliestDate: dates[0], latestDate: dates.at(-1) };
}

/** @returns {"upcoming"|"current"|"past"} */
function getLegStatus(leg, now) {
  const { earliestDate, latestDate } = getTodayRange(leg.country, now);
  if (leg.startDate > latestDate) return "upcoming";
  return leg.endDate < earliestDate ? "past" : "current";
}

/** Whether the leg covers today's date in any time zone of its country. */
export const isLegCurrent = (leg, now) => getLegStatus(leg, now) === "current";

/**
 * A trip stays current on a day between two of its legs.
 * @returns {"upcoming"|"current"|"past"}
 */
export function getTripStatus(trip, now) {
  const statuses = new Set(trip.legs.map((leg) => getLegStatus(leg, now)));
  return statuses.size === 1 ? [...statuses][0] : "current";
}

/** Today's leg, or null. On a connection day it is the leg that starts. */
export function findCurrentLeg(trips, now) {
  const legs = trips.flatMap((trip) => trip.legs);
  return (
    sortByStartDate(legs.filter((leg) => isLegCurrent(leg, now))).at(-1) ?? null
  );
}

/** Current and upcoming trips come soonest first; past ones, latest first. */
export function groupTripsByStatus(trips, now) {
  const groups = { current: [], upcoming: [], past: [] };
  for (const trip of sortByStartDate(trips)) {
    groups[getTripStatus(trip, now)].push(trip);
  }
  groups.past.reverse();
  return groups;
}

/** The trip that holds today's leg, else any current trip, else null. */
export function selectCurrentTrip(trips, now) {
  const { current } = groupTripsByStatus(trips, now);
  const leg = findCurrentLeg(current, now);
  return current.find((trip) => trip.legs.includes(leg)) ?? current[0] ?? null;
}

/**
 * Where today falls in a trip.
 * @returns {{dayNumber: number, dayCount: number, nextLeg: object|null}}
 *   `dayNumber` is 1 on the start date, and 0 on the day before
 */
export function getTripProgress(trip, now) {
  const nextLeg =
    trip.legs.find((leg) => getLegStatus(leg, now) === "upcoming") ?? null;
  const leg = findCurrentLeg([trip], now) ?? nextLeg ?? trip.legs.at(-1);
  const today = getTodayRange(leg.country, now).latestDate;
  const dayCount = countDaysBetween(trip.startDate, trip.endDate) + 1;
  const dayNumber = countDaysBetween(trip.startDate, today) + 1;
  return { dayNumber: Math.min(dayNumber, dayCount), dayCount, nextLeg };
}
