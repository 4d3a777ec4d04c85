import { getTimezone } from "countries-and-timezones";
import { DAY_MS, MINUTE_MS } from "./durations.js";

// A calendar date is a `YYYY-MM-DD` string: it has no time zone, and sorts as text.

const toUtcDate = (timeMs) => new Date(timeMs).toISOString().slice(0, 10);

export const addDays = (date, dayCount) =>
  toUtcDate(Date.parse(date) + dayCount * DAY_MS);

/** Days from `fromDate` to `toDate`; negative when `toDate` is earlier. */
export const countDaysBetween = (fromDate, toDate) =>
  (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;

function createDateReader(timeZone) {
  try {
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
    return (now) => {
      const [month, day, year] = formatter.format(now).split("/");
      return `${year}-${month}-${day}`;
    };
  } catch {
    // An older phone's time zone database lacks recent names, such as Europe/Kyiv.
    const offsetMs = getTimezone(timeZone).utcOffset * MINUTE_MS;
    return (now) => toUtcDate(Number(now) + offsetMs);
  }
}

// Constructing an Intl.DateTimeFormat costs far more than using one.
const dateReaderByTimeZone = new Map();

/**
 * The calendar date in an IANA time zone.
 * @param {Date|number} now
 */
export function getDateInTimeZone(now, timeZone) {
  if (!dateReaderByTimeZone.has(timeZone)) {
    dateReaderByTimeZone.set(timeZone, createDateReader(timeZone));
  }
  return dateReaderByTimeZone.get(timeZone)(now);
}
