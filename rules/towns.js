import { getDistanceM } from "./geometry.js";

/**
 * @typedef {object} Vicinity A position in words.
 * @property {{name: string, distanceM: number}|null} town
 * @property {string|null} country null on the open sea
 * @property {string} timeZone
 */

const MAX_NEARBY_TOWN_DISTANCE_M = 100_000;

/** @returns {Vicinity["town"]} null when `town` is too far to describe `position` */
export function toNearbyTown(position, town) {
  const distanceM = getDistanceM(position, town);
  return distanceM <= MAX_NEARBY_TOWN_DISTANCE_M
    ? { name: town.name, distanceM }
    : null;
}
