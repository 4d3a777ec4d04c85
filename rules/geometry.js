import { getDistance } from "geolib";

/**
 * @typedef {{lat: number, lng: number}} Position
 * @typedef {{west: number, south: number, east: number, north: number}} Bounds
 *   `west` is greater than `east` when the bounds cross the antimeridian.
 */

/** Great-circle distance between two positions, in whole metres. */
export const getDistanceM = (from, to) => getDistance(from, to);

/** "-1.28640, 36.81720" in every language, since map apps read only decimal points. */
export const formatCoordinates = ({ lat, lng }) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Brings `lng` into the range -180 to 180. */
export const wrapLongitude = (lng) =>
  Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);

/** Adds the multiple of 360 that brings `lng` closest to `referenceLng`. */
export const unwrapLongitude = (lng, referenceLng) =>
  lng + 360 * Math.round((referenceLng - lng) / 360);

/** Width of `bounds`, in degrees. */
export const getLongitudeSpan = ({ west, east }) =>
  west <= east ? east - west : east - west + 360;

/**
 * The smallest bounds that hold `positions`, across the antimeridian if that is narrower.
 * @returns {Bounds|null} null when `positions` is empty
 */
export function getBounds(positions) {
  if (positions.length === 0) return null;
  const lats = Float64Array.from(positions, ({ lat }) => lat).sort();
  const lngs = Float64Array.from(positions, ({ lng }) => lng).sort();
  const lastIndex = positions.length - 1;

  // The bounds are the complement of the widest gap between two longitudes.
  let west = lngs[0];
  let east = lngs[lastIndex];
  let widestGap = 360 - (east - west);
  for (let index = 1; index <= lastIndex; index++) {
    const gap = lngs[index] - lngs[index - 1];
    if (gap > widestGap) {
      widestGap = gap;
      west = lngs[index];
      east = lngs[index - 1];
    }
  }
  return { west, south: lats[0], east, north: lats[lastIndex] };
}

/** @returns {Position} */
export const getBoundsCenter = (bounds) => ({
  lat: (bounds.south + bounds.north) / 2,
  lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
});

/** Splits `bounds` into one or two bounds that do not cross the antimeridian. */
export const splitBounds = (bounds) =>
  bounds.west <= bounds.east
    ? [bounds]
    : [
        { ...bounds, east: 180 },
        { ...bounds, west: -180 },
      ];

export const isInBounds = ({ lat, lng }, { west, south, east, north }) =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);

/**
 * Splits a line where it crosses the antimeridian, ending each part on it.
 * @param {Position[]} positions
 * @returns {Position[][]}
 */
export function splitAtAntimeridian(positions) {
  const parts = [[]];
  positions.forEach((position, index) => {
    const previous = positions[index - 1];
    if (previous && Math.abs(position.lng - previous.lng) > 180) {
      const edgeLng = 180 * Math.sign(previous.lng);
      const stepLng = position.lng + 2 * edgeLng - previous.lng;
      const fraction = stepLng === 0 ? 0 : (edgeLng - previous.lng) / stepLng;
      const lat = previous.lat + fraction * (position.lat - previous.lat);
      parts.at(-1).push({ lat, lng: edgeLng });
      parts.push([{ lat, lng: -edgeLng }]);
    }
    parts.at(-1).push(position);
  });
  return parts;
}
