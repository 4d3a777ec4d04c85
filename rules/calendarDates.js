import { DAY_MS } from "./durations.js";
import { toSupportedTimeZone } from "./toSupportedTimeZone.js";

// A calendar date is a `YYYY-MM-DD` string: it has no time zone, and sorts as text.

const toUtcDate = (timeMs) => new Date(timeMs).toISOString().slice(0, 10);

export const addDays = (date, dayCount) =>
  toUtcDate(Date.parse(date) + dayCount * DAY_MS);

/** Days from `fromDate` to `toDate`; negative when `toDate` is earlier. */
export const countDaysBetween = (fromDate, toDate) =>
  (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatterByTimeZone = new Map();

/**
 * The calendar date in an IANA time zone.
 * @param {Date|number} now
 */
export function getDateInTimeZone(now, timeZone) {
  if (!formatterByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone: toSupportedTimeZone(timeZone),
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  const [month, day, year] = formatterByTimeZone
    .get(timeZone)
    .format(now)
    .split("/");
  return `${year}-${month}-${day}`;
}

/** The `YYYY-MM-DD` date of an instant in the device's time zone. */
export const getLocalDate = (instant) =>
  [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
