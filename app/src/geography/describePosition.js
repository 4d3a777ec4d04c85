import { getCountryTimeZones } from "@portolan/rules/countries/facts.js";
import { findCountryAt } from "@portolan/rules/countries/findCountryAt.js";
import { findNearestMainTown } from "./mainTowns";

/**
 * Describes a position from bundled data, with no network.
 * @returns {import("@portolan/rules/towns.js").Vicinity} `timeZone` is null in a
 *   country that has several
 */
export function describePosition(position) {
  const country = findCountryAt(position);
  const timeZones = country ? getCountryTimeZones(country) : [];
  return {
    town: findNearestMainTown(position, country),
    country,
    timeZone: timeZones.length === 1 ? timeZones[0] : null,
  };
}
