import { clamp } from "@portolan/rules/clamp.js";
import { getLongitudeSpan, wrapLongitude } from "@portolan/rules/geometry.js";

/**
 * @typedef {{lat: number, lng: number, zoom: number}} Camera A Web Mercator view.
 * @typedef {{width: number, height: number}} Size in points
 */

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85;
const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;
// The grid of toSnappedBbox is never finer than about a kilometre.
const MAX_SNAP_ZOOM = 14;

export const clampZoom = (zoom) => clamp(zoom, MIN_ZOOM, MAX_ZOOM);

/** Mercator northing, in the unit of longitude. */
function toNorthing(lat) {
  const radians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

const toLatitude = (northing) =>
  Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

const getDegreesPerPoint = (zoom) => 360 / (TILE_SIZE * 2 ** zoom);

/** The zoom at which `degrees` of longitude span `points` on screen. */
export const getZoomForSpan = (degrees, points) =>
  Math.log2((360 * points) / (TILE_SIZE * degrees));

export const getMetresPerPoint = ({ lat, zoom }) =>
  (getDegreesPerPoint(zoom) / 360) *
  EQUATOR_LENGTH_M *
  Math.cos(lat * RADIANS_PER_DEGREE);

/** The bounds that `camera` shows in a view of `size`. */
export function getViewBounds({ lat, lng, zoom }, { width, height }) {
  const halfWidth = (getDegreesPerPoint(zoom) * width) / 2;
  const halfHeight = (getDegreesPerPoint(zoom) * height) / 2;
  const isWholeWorld = halfWidth >= 180;
  return {
    west: isWholeWorld ? -180 : wrapLongitude(lng - halfWidth),
    south: toLatitude(toNorthing(lat) - halfHeight),
    east: isWholeWorld ? 180 : wrapLongitude(lng + halfWidth),
    north: toLatitude(toNorthing(lat) + halfHeight),
  };
}

/** The closest camera, up to `maxZoom`, that shows `bounds` in a view of `size`. */
export function getFitCamera(bounds, { width, height }, maxZoom) {
  const longitudeSpan = getLongitudeSpan(bounds);
  const south = toNorthing(bounds.south);
  const north = toNorthing(bounds.north);
  const zoom = Math.min(
    getZoomForSpan(longitudeSpan, width),
    getZoomForSpan(north - south, height),
    maxZoom,
  );
  return {
    lat: toLatitude((south + north) / 2),
    lng: wrapLongitude(bounds.west + longitudeSpan / 2),
    zoom: clampZoom(zoom),
  };
}

/**
 * A `bbox` query value that holds `bounds`, widened to a grid. Small moves then
 * repeat a cached request, and the request does not reveal the view's exact centre.
 */
export function toSnappedBbox(bounds, zoom) {
  const step = 180 / 2 ** Math.min(Math.floor(zoom), MAX_SNAP_ZOOM);
  const isWholeWorld = getLongitudeSpan(bounds) + 2 * step >= 360;
  const roundDown = (degrees) => Math.floor(degrees / step) * step;
  const roundUp = (degrees) => Math.ceil(degrees / step) * step;
  return [
    isWholeWorld ? -180 : roundDown(bounds.west),
    roundDown(bounds.south),
    isWholeWorld ? 180 : roundUp(bounds.east),
    roundUp(bounds.north),
  ]
    .map((degrees) => degrees.toFixed(3))
    .join(",");
}
