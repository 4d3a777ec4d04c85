import { getDateInTimeZone } from "@portolan/rules/calendarDates.js";
import { getCountryTimeZones } from "@portolan/rules/countries/facts.js";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { useFormat } from "~/i18n/useFormat";
import { useNow } from "./useNow";

/**
 * The distinct clock times across a country, earliest first.
 * @param {boolean} [options.isDeviceThere] trusts the device's time zone when
 *   it is one of the country's
 * @returns {string[]}
 */
export function useLocalTimes(country, { isDeviceThere = false } = {}) {
  const { formatTime } = useFormat();
  const now = useNow(MINUTE_MS);
  const timeZones = getCountryTimeZones(country);

  if (isDeviceThere && timeZones.length > 1) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    if (timeZones.includes(timeZone)) return [formatTime(now, timeZone)];
  }

  const times = timeZones
    .map((zone) => [getDateInTimeZone(now, zone), formatTime(now, zone)])
    .sort()
    .map(([, time]) => time);
  return [...new Set(times)];
}
