import { latitudeSchema, longitudeSchema } from "./fields.js";

const NUMBER = String.raw`\d+(?:[.,]\d+)?(?:E[-+]\d+)?|[.,]\d+`;

// Captures a sign, degrees, minutes, seconds and a hemisphere. O is the French W.
const createAnglePattern = (hemispheres) =>
  String.raw`([-+]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*")?)?)?(?:\s*([${hemispheres}]))?`;

const LATITUDE_PATTERN = createAnglePattern("NS");
const LONGITUDE_PATTERN = createAnglePattern("EWO");
const SEPARATOR_PATTERN = String.raw`(?:\s*[,;/]\s*|\s+)`;

const LATITUDE = new RegExp(`^${LATITUDE_PATTERN}$`);
const LONGITUDE = new RegExp(`^${LONGITUDE_PATTERN}$`);
const POSITION = new RegExp(
  `^${LATITUDE_PATTERN}${SEPARATOR_PATTERN}${LONGITUDE_PATTERN}$`,
);

// "48,85" is one number in French, and "48,8,2" can be split in two ways.
const AMBIGUOUS_COMMAS = /^[-+]?\d+(,\d+){1,2}$/;

// After a sign, or beside a group of three digits. In a pair it could be the separator.
const SPACE_IN_NUMBER = /([-+]|\d{3}) | (?=\d{3})/g;

// Allowed around a pair only: a spreadsheet writes a negative number as "(1.25)".
const OUTER_BRACKET = /^\(|\)$/g;

const normalizeSymbols = (text) =>
  text
    // Before NFKC, which turns the ordinal indicator into the letter O.
    .replace(/[º˚]/g, "°")
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/[′’‘]/g, "'")
    .replace(/[”“]|''/g, '"')
    .replace(/\s+/g, " ")
    .trim();

const toNumber = (text = "0") => Number(text.replace(",", "."));

function toDegrees([sign, degrees, minutes, seconds, hemisphere]) {
  if (toNumber(minutes) >= 60 || toNumber(seconds) >= 60) return NaN;
  const magnitude =
    toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  const isNegative = sign === "-" || ["S", "W", "O"].includes(hemisphere);
  return isNegative ? -magnitude : magnitude;
}

function parseAngle(text, pattern) {
  const match = normalizeSymbols(text)
    .replace(SPACE_IN_NUMBER, "$1")
    .match(pattern);
  return match ? toDegrees(match.slice(1)) : NaN;
}

/** Reads one half of what parseCoordinates reads, without checking its range. NaN when unreadable. */
export const parseLatitude = (text) => parseAngle(text, LATITUDE);

/** Like parseLatitude. */
export const parseLongitude = (text) => parseAngle(text, LONGITUDE);

/**
 * Reads a latitude and a longitude as people type or paste them: decimal points
 * or commas, signs or hemisphere letters, or degrees, minutes and seconds.
 * @param {string} text
 * @returns {{lat: number, lng: number}|null} null when `text` is not a position
 */
export function parseCoordinates(text) {
  const match = normalizeSymbols(text)
    .replace(OUTER_BRACKET, "")
    .trim()
    .match(POSITION);
  if (!match || AMBIGUOUS_COMMAS.test(match[0])) return null;

  const lat = latitudeSchema.safeParse(toDegrees(match.slice(1, 6)));
  const lng = longitudeSchema.safeParse(toDegrees(match.slice(6)));
  return lat.success && lng.success ? { lat: lat.data, lng: lng.data } : null;
}
