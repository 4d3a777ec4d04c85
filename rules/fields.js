import { getAllCountries } from "countries-and-timezones";
import * as z from "zod";

/** ISO 3166-1 alpha-2 codes, plus the user-assigned XK for Kosovo. */
export const COUNTRY_CODES = [
  ...new Set([...Object.keys(getAllCountries()), "XK"]),
].sort();

// PostgreSQL cannot store NUL or an unpaired surrogate.
const isStorable = (value) => !value.includes("\0") && !/\p{Cs}/u.test(value);

/**
 * Options for a zod refinement. The API returns `message`; forms translate `code`.
 * @param {string} code snake_case key under `validation` in the translations
 * @param {string} message
 * @param {(string|number)[]} [path] field that receives the error
 */
export const describeViolation = (code, message, path = []) => ({
  message,
  params: { code },
  path,
});

export const idSchema = z.guid().toLowerCase();

/** Trimmed text that may be empty. */
export const createStringSchema = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      isStorable,
      describeViolation(
        "invalid_character",
        "Must not contain NUL or an unpaired surrogate",
      ),
    );

/** Trimmed, non-empty text. */
export const createTextSchema = (maxLength) =>
  createStringSchema(maxLength).min(1);

/** Wraps `schema` so that undefined, null and blank text all parse to null. */
export const allowBlank = (schema) =>
  z
    .preprocess(
      (value) => (typeof value === "string" && !value.trim() ? null : value),
      schema.nullable(),
    )
    .default(null);

/** Wraps a number schema so that it parses a query string value. Blank text is refused. */
export const createNumberTextSchema = (numberSchema) =>
  z.string().trim().min(1).transform(Number).pipe(numberSchema);

const isSupportedYear = (value) => value >= "1900" && value < "3000";
const YEAR_VIOLATION = describeViolation(
  "invalid_date",
  "Year must be between 1900 and 2999",
);

// PostgreSQL refuses a very long fraction of a second, and an offset of 16 hours.
const MAX_TIMESTAMP_LENGTH = 40;
const hasSupportedOffset = (value) => !/[+-](1[6-9]|2\d):\d\d$/.test(value);

const MIN_TIME = Date.UTC(1900, 0);
const MAX_TIME = Date.UTC(3000, 0);

/** Checks the year in UTC, so that a timestamp stays valid once converted. */
function isSupportedTime(value) {
  const time = Date.parse(value);
  return time >= MIN_TIME && time < MAX_TIME;
}

/** An ISO 8601 date and time with a zone. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .max(MAX_TIMESTAMP_LENGTH)
  .refine(
    hasSupportedOffset,
    describeViolation("invalid_date", "UTC offset must be under 16 hours"),
  )
  .refine(isSupportedTime, YEAR_VIOLATION);

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date({ abort: true })
  .refine(isSupportedYear, YEAR_VIOLATION);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const accuracySchema = z.number().min(0).max(40_000_000);
export const batterySchema = z.number().min(0).max(100).transform(Math.round);

/** A check for an object whose `lat` and `lng` may be null. */
export const coordinatePairCheck = z.refine(
  ({ lat, lng }) => (lat === null) === (lng === null),
  describeViolation("required", "lat and lng must be given together", ["lat"]),
);

/** The position that a traveller may attach to what they send. */
export const optionalPositionSchema = z
  .object({
    lat: allowBlank(latitudeSchema),
    lng: allowBlank(longitudeSchema),
    accuracyM: allowBlank(accuracySchema),
    recordedAt: allowBlank(timestampSchema),
  })
  .check(coordinatePairCheck);

/** A check for a text with a `locale` and an optional `translation`. */
export const distinctLocalesCheck = z.refine(
  ({ locale, translation }) => translation?.locale !== locale,
  describeViolation("same_locale", "Must differ from locale", [
    "translation",
    "locale",
  ]),
);

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => COUNTRY_CODES.includes(code),
    describeViolation("unknown_country", "Must be an ISO 3166-1 alpha-2 code"),
  );

/**
 * Reads a client timestamp, taking one in the future as the time of arrival.
 * @param {string} timestamp
 * @param {Date} now
 * @returns {Date}
 */
export const clampToNow = (timestamp, now) =>
  new Date(Math.min(Date.parse(timestamp), now.getTime()));
