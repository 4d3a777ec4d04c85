import { latitudeSchema, longitudeSchema } from "./fields.js";

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;

// Captures a sign, degrees, minutes, seconds and a hemisphere. O is the French W.
const createAnglePattern = (hemispheres) =>
  String.raw`([-+]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*'(?:\s*(${NUMBER})\s*")?)?)?(?:\s*([${hemispheres}]))?`;

const LATITUDE = createAnglePattern("NS");
const LONGITUDE = createAnglePattern("EWO");
const SEPARATOR = String.raw`(?:\s*[,;/]\s*|\s+)`;
const POSITION = new RegExp(`^${LATITUDE}${SEPARATOR}${LONGITUDE}$`);

// "48,85" is one number in French, and "48,8,2" can be split in two ways.
const AMBIGUOUS_COMMAS = /^[-+]?\d+(,\d+){1,2}$/;

const toNumber = (text = "0") => Number(text.replace(",", "."));

function toDegrees([sign, degrees, minutes, seconds, hemisphere]) {
  if (toNumber(minutes) >= 60 || toNumber(seconds) >= 60) return NaN;
  const magnitude =
    toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  const isNegative = sign === "-" || ["S", "W", "O"].includes(hemisphere);
  return isNegative ? -magnitude : magnitude;
}

/**
 * Reads a latitude and a longitude as people type or paste them: decimal points
 * or commas, signs or hemisphere letters, or degrees, minutes and seconds.
 * @param {string} text
 * @returns {{lat: number, lng: number}|null} null when `text` is not a position
 */
export function parseCoordinates(text) {
  const match = text
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()]/g, "")
    .trim()
    .match(POSITION);
  if (!match || AMBIGUOUS_COMMAS.test(match[0])) return null;

  const lat = latitudeSchema.safeParse(toDegrees(match.slice(1, 6)));
  const lng = longitudeSchema.safeParse(toDegrees(match.slice(6)));
  return lat.success && lng.success ? { lat: lat.data, lng: lng.data } : null;
}
