import { findCountryAt } from "@portolan/rules/countries/findCountryAt.js";
import { getCenter } from "geolib";

const MAX_SAMPLED_SHAPES = 20;
const MAX_SAMPLED_VERTICES = 12;

function sampleEvenly(items, maxCount) {
  const step = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % step === 0);
}

/** Reads the "lat,lng" pairs of a polygon or circle, ignoring a circle's radius. */
const parsePositions = (shape) =>
  shape
    .split(/\s+/)
    .map((pair) => pair.split(",").map(parseFloat))
    .filter(([lat, lng]) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180)
    .map(([lat, lng]) => ({ lat, lng }));

function getCenterPosition(positions) {
  const { latitude, longitude } = getCenter(positions);
  return { lat: latitude, lng: longitude };
}

/** Outlines follow borders and coasts, so the samples are halfway to the centre. */
function sampleShape(positions) {
  const vertices = sampleEvenly(positions, MAX_SAMPLED_VERTICES);
  const center = getCenterPosition(vertices);
  return vertices.map((vertex) => getCenterPosition([vertex, center]));
}

/** A bounded sample of positions in the CAP `polygons` and `circles`, given as text. */
export const sampleAreaPositions = ({ polygons, circles }) =>
  sampleEvenly([...polygons, ...circles], MAX_SAMPLED_SHAPES)
    .map(parsePositions)
    .filter((positions) => positions.length > 0)
    .flatMap(sampleShape);

/** The country that holds most of `positions`, or null when none is in a country. */
export function findMainCountry(positions) {
  const countByCountry = new Map();
  for (const country of positions.map(findCountryAt).filter(Boolean)) {
    countByCountry.set(country, (countByCountry.get(country) ?? 0) + 1);
  }
  const ranking = [...countByCountry].sort(([, a], [, b]) => b - a);
  return ranking[0]?.[0] ?? null;
}
