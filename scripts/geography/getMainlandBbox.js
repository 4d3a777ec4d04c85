import { aggregateFeature } from "@rapideditor/country-coder";
import { clamp } from "../../rules/clamp.js";
import { getBounds } from "../../rules/geometry.js";

const MAX_MAINLAND_GAP_DEGREES = 4;
const PADDING_DEGREES = 0.05;

const sumPopulation = (towns) =>
  towns.reduce((sum, town) => sum + town.population, 0);

/** Splits `towns` at wide gaps along `axis` and returns the most populous group. */
function selectMainGroup(towns, axis) {
  const groups = [];
  let previousValue = -Infinity;
  for (const town of towns.toSorted((a, b) => a[axis] - b[axis])) {
    if (town[axis] - previousValue > MAX_MAINLAND_GAP_DEGREES) groups.push([]);
    groups.at(-1).push(town);
    previousValue = town[axis];
  }
  return groups.sort((a, b) => sumPopulation(b) - sumPopulation(a))[0];
}

function listOutlinePositions(code) {
  const [[outerRing]] = aggregateFeature(code).geometry.coordinates;
  return outerRing.map(([lng, lat]) => ({ lat, lng }));
}

const roundWithin = (degrees, limit) =>
  Number(clamp(degrees, -limit, limit).toFixed(2));

/** `[west, south, east, north]` around the mainland's towns, or the outline without any. */
export function getMainlandBbox(code, towns) {
  const { west, south, east, north } = getBounds(
    towns.length > 0
      ? selectMainGroup(selectMainGroup(towns, "lng"), "lat")
      : listOutlinePositions(code),
  );
  return [
    roundWithin(west - PADDING_DEGREES, 180),
    roundWithin(south - PADDING_DEGREES, 85),
    roundWithin(east + PADDING_DEGREES, 180),
    roundWithin(north + PADDING_DEGREES, 85),
  ];
}
