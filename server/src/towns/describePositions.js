import findTimeZone from "@photostructure/tz-lookup";
import { findCountryAt } from "@portolan/rules/countries/findCountryAt.js";
import { toNearbyTown } from "@portolan/rules/towns.js";
import { listNearbyTowns } from "./queries.js";

/**
 * Describes many positions with one query.
 * @param {{lat: number, lng: number}[]} positions
 * @returns {Promise<import("@portolan/rules/towns.js").Vicinity[]>} in the same order
 */
export async function describePositions(db, positions) {
  if (positions.length === 0) return [];
  const origins = positions.map(({ lat, lng }) => ({
    lat,
    lng,
    country: findCountryAt({ lat, lng }),
  }));
  const towns = await listNearbyTowns(db, origins);
  return origins.map((origin, index) => ({
    town: towns[index].name ? toNearbyTown(origin, towns[index]) : null,
    country: origin.country,
    timeZone: findTimeZone(origin.lat, origin.lng),
  }));
}
