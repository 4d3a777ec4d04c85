import { getDistanceM, isInBounds } from "@portolan/rules/geometry.js";
import { matchesSearch } from "@portolan/rules/searchText.js";
import { toNearbyTown } from "@portolan/rules/towns.js";
import { TOWN_ROWS } from "./generated/towns.js";

// One degree of latitude exceeds the distance at which a town counts as nearby.
const NEARBY_LATITUDE_DEGREES = 1;

/** Capitals, cities and each country's largest towns, most populous first. */
const MAIN_TOWNS = TOWN_ROWS.map(([name, country, lat, lng, thousands]) => ({
  name,
  country,
  lat,
  lng,
  population: thousands * 1000,
}));

/**
 * @param {string|null} [country] leaves out the towns of other countries
 * @returns {{name: string, distanceM: number}|null} null when none is nearby
 */
export function findNearestMainTown(position, country) {
  const [nearest] = MAIN_TOWNS.filter(
    (town) =>
      (!country || town.country === country) &&
      Math.abs(town.lat - position.lat) < NEARBY_LATITUDE_DEGREES,
  ).sort((a, b) => getDistanceM(position, a) - getDistanceM(position, b));
  return nearest ? toNearbyTown(position, nearest) : null;
}

/**
 * Matches word starts, ignoring case and accents. A blank `query` lists the largest.
 * @returns {{name, country, lat, lng, population}[]}
 */
export const searchMainTowns = (query, { country, limit = 8 } = {}) =>
  MAIN_TOWNS.filter(
    (town) =>
      (!country || town.country === country) && matchesSearch(town.name, query),
  ).slice(0, limit);

export const listMainTownsInBounds = (bounds) =>
  MAIN_TOWNS.filter((town) => isInBounds(town, bounds));
