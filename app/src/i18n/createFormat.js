import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "@portolan/rules/durations.js";
import { toSupportedTimeZone } from "@portolan/rules/toSupportedTimeZone.js";

const INTL_LOCALES = { en: "en-GB", fr: "fr-FR" };
const DAY_AND_MONTH = { day: "numeric", month: "short" };
const FULL_DATE = { ...DAY_AND_MONTH, year: "numeric" };
const TIME = { hour: "2-digit", minute: "2-digit" };

// Building an Intl formatter costs far more than using one.
const dateFormatters = new Map();

/** Call it when the device's time zone may have changed: a formatter keeps the one it was built in. */
export const clearDateFormatters = () => dateFormatters.clear();

/** Formats dates, durations and numbers in the language of an i18next instance. */
export function createFormat({ t, language }) {
  const locale = INTL_LOCALES[language];
  const numberFormatter = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
  });
  const formatNumber = (number) => numberFormatter.format(number);

  function formatInstant(timestamp, options) {
    const key = locale + JSON.stringify(options);
    if (!dateFormatters.has(key)) {
      const timeZone =
        options.timeZone && toSupportedTimeZone(options.timeZone);
      dateFormatters.set(
        key,
        new Intl.DateTimeFormat(locale, { ...options, timeZone }),
      );
    }
    return dateFormatters.get(key).format(new Date(timestamp));
  }

  /** One unit, rounded down: "24 s", "4 min", "3 h", "2 days". */
  function formatShortDuration(durationMs) {
    const formatUnit = (key, unitMs) =>
      t(`common.units.${key}`, {
        count: Math.max(0, Math.floor(durationMs / unitMs)),
      });
    if (durationMs < MINUTE_MS) return formatUnit("seconds", SECOND_MS);
    if (durationMs < HOUR_MS) return formatUnit("minutes", MINUTE_MS);
    if (durationMs < 2 * DAY_MS) return formatUnit("hours", HOUR_MS);
    return formatUnit("days", DAY_MS);
  }

  return {
    formatNumber,
    formatShortDuration,

    /** Like formatShortDuration, with the minutes after hours: "2 h 14 min". */
    formatDuration(durationMs) {
      const remainderMs = durationMs % HOUR_MS;
      const hasMinutes =
        durationMs > HOUR_MS &&
        durationMs < 2 * DAY_MS &&
        remainderMs >= MINUTE_MS;
      const text = formatShortDuration(durationMs);
      return hasMinutes ? `${text} ${formatShortDuration(remainderMs)}` : text;
    },

    /** "4 min ago" */
    formatAge(timestamp, now) {
      const ageMs = now - new Date(timestamp);
      return ageMs < 5 * SECOND_MS
        ? t("common.justNow")
        : t("common.ago", { duration: formatShortDuration(ageMs) });
    },

    /** "14:32", in `timeZone` or the device's. */
    formatTime: (timestamp, timeZone) =>
      formatInstant(timestamp, { ...TIME, timeZone }),
    /** "2 Apr 2027, 14:32" */
    formatDateTime: (timestamp) =>
      formatInstant(timestamp, { ...FULL_DATE, ...TIME }),
    /** The device's calendar day of an instant: "2 Apr 2027". */
    formatDay: (timestamp) => formatInstant(timestamp, FULL_DATE),

    /** A `YYYY-MM-DD` date, the same in every zone: "2 Apr 2027". */
    formatDate: (date) =>
      formatInstant(`${date}T12:00:00Z`, { ...FULL_DATE, timeZone: "UTC" }),
    /** Like formatDate, without the year. */
    formatShortDate: (date) =>
      formatInstant(`${date}T12:00:00Z`, { ...DAY_AND_MONTH, timeZone: "UTC" }),

    /** "12 m", "1.4 km", "230 km" */
    formatDistance(distanceM) {
      if (distanceM < 1000)
        return `${formatNumber(Math.round(distanceM))}\u00a0m`;
      const distanceKm = distanceM / 1000;
      return `${formatNumber(distanceKm < 10 ? distanceKm : Math.round(distanceKm))}\u00a0km`;
    },

    formatPercent: (value) => t("common.units.percent", { value }),

    /** What to tell the user about a failed request, or any other error. */
    formatError: (error) =>
      t([`common.errors.${error.code}`, "common.errors.internal"]),
  };
}
