import { getCountry } from "countries-and-timezones";
import { FACTS_BY_COUNTRY } from "./generated/facts.js";

/** `{name, date}` of the data behind getEmergencyNumbers; `date` is when it was extracted. */
export { EMERGENCY_NUMBER_SOURCE } from "./generated/facts.js";

const MISSING_TIME_ZONES = {
  XK: ["Europe/Belgrade"],
  HM: ["Indian/Kerguelen"],
};

/** One or more IANA time zones, in no order of importance. */
export const getCountryTimeZones = (code) =>
  MISSING_TIME_ZONES[code] ?? getCountry(code).timezones;

/**
 * Bounds of the inhabited mainland, without distant islands or exclaves.
 * @returns {import("../geometry.js").Bounds}
 */
export function getCountryBounds(code) {
  const [west, south, east, north] = FACTS_BY_COUNTRY[code].bbox;
  return { west, south, east, north };
}

/**
 * Public emergency numbers, general ones first. The source does not say which
 * service answers each. Empty when it has none for the country.
 * @returns {string[]}
 */
export const getEmergencyNumbers = (code) =>
  FACTS_BY_COUNTRY[code].emergencyNumbers;

/** @returns {string|null} such as "+254" */
export const getCallingCode = (code) => FACTS_BY_COUNTRY[code].callingCode;

/** @returns {"left"|"right"} */
export const getDrivingSide = (code) => FACTS_BY_COUNTRY[code].drivingSide;
