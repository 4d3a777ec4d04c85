import { getLongitudeSpan, wrapLongitude } from "@portolan/rules/geometry.js";
import { getViewBounds, getZoomForSpan } from "~/geography/camera";

// Android builds bounds from the deltas, and reads a full turn as no width.
const MAX_LONGITUDE_DELTA = 359;

export const toCoordinate = ({ lat, lng }) => ({
  latitude: lat,
  longitude: lng,
});

export const fromCoordinate = ({ latitude, longitude }) => ({
  lat: latitude,
  lng: wrapLongitude(longitude),
});

export function toRegion(camera, size) {
  const bounds = getViewBounds(camera, size);
  return {
    latitude: (bounds.south + bounds.north) / 2,
    longitude: camera.lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: Math.min(getLongitudeSpan(bounds), MAX_LONGITUDE_DELTA),
  };
}

export function fromRegion(region, size) {
  // Android reports east minus west, which is negative across the antimeridian.
  const { longitudeDelta } = region;
  const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { ...fromCoordinate(region), zoom: getZoomForSpan(span, size.width) };
}
