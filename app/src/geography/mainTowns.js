import { getDistanceM, isInBounds } from "@portolan/rules/geometry.js";
import { matchesTownSearch } from "@portolan/rules/townNames.js";
import { toNearbyTown } from "@portolan/rules/towns.js";
import { TOWN_COLUMNS } from "./generated/towns.js";

// One degree of latitude exceeds the distance at which a town counts as nearby.
const NEARBY_LATITUDE_DEGREES = 1;

const { names, countries, lats, lngs, thousands } = TOWN_COLUMNS;

/** Capitals, cities and each country's largest towns, most populous first. */
const MAIN_TOWNS = names
  .map((name, index) => ({
    name,
    country: countries[index],
    lat: lats[index],
    lng: lngs[index],
    population: thousands[index] * 1000,
  }))
  .sort((a, b) => b.population - a.population);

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
 * Matches word starts in English or French, ignoring case and accents. A blank `query` lists the largest.
 * @returns {{name, country, lat, lng, population}[]}
 */
export const searchMainTowns = (query, { country, limit = 8 } = {}) =>
  MAIN_TOWNS.filter(
    (town) =>
      (!country || town.country === country) && matchesTownSearch(town, query),
  ).slice(0, limit);

export const listMainTownsInBounds = (bounds) =>
  MAIN_TOWNS.filter((town) => isInBounds(town, bounds));
