import { getBounds } from "@portolan/rules/geometry.js";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import {
  clampZoom,
  getFitCamera,
  getViewBounds,
  MAX_ZOOM,
} from "~/geography/camera";
import { useServices } from "~/hooks/useServices";

const WORLD_BOUNDS = { west: -130, south: -45, east: 155, north: 65 };
const FIT_PADDING = { horizontal: 88, vertical: 36 };
// A phone's map has streets; the browser's bundled one has only towns.
const MAX_FIT_ZOOM_BY_DEVICE_KIND = { phone: 15, browser: 10 };
// A native map settles near the zoom that it was given, not on it.
const ZOOM_TOLERANCE = 0.2;
const EXPANSION_ZOOM_STEPS = { min: 1, max: 3 };

const getPaddedSize = ({ width, height }) => ({
  width: Math.max(width - 2 * FIT_PADDING.horizontal, width / 2),
  height: Math.max(height - 2 * FIT_PADDING.vertical, height / 2),
});

/**
 * Decides what the map shows. It fits its content at first, on request, and when
 * its width changes before the user has moved it.
 * @param {object} [options.fitBounds] what to fit; or `fitPositions`; by default every marker and line
 * @param {unknown} [options.fitKey] fits again when it changes
 * @param {number} [options.maxFitZoom]
 * @param {{lat, lng}} [options.followPosition] kept at the centre until the user drags the map
 * @param {(view: {lat, lng, zoom, bounds}) => void} [options.onViewChange]
 * @param {() => void} [options.onDrag]
 */
export function useCamera({
  size,
  markers,
  lines,
  isInteractive,
  isPinPlaceable,
  selectedMarkerId,
  fitBounds,
  fitPositions,
  fitKey,
  maxFitZoom,
  followPosition,
  onViewChange,
  onDrag,
}) {
  const { deviceKind } = useServices().platform;
  const mapRef = useRef(null);
  const isDraggedRef = useRef(false);
  const fittedZoomRef = useRef(null);

  const getContentBounds = () =>
    fitBounds ??
    getBounds(
      fitPositions ?? markers.concat(lines.flatMap((line) => line.positions)),
    );
  const getContentCamera = () =>
    getFitCamera(
      getContentBounds() ?? WORLD_BOUNDS,
      getPaddedSize(size),
      maxFitZoom ?? MAX_FIT_ZOOM_BY_DEVICE_KIND[deviceKind],
    );
  const [camera, setCamera] = useState(getContentCamera);

  function fitContent() {
    isDraggedRef.current = false;
    const target = getContentCamera();
    fittedZoomRef.current = target.zoom;
    mapRef.current.moveCamera(target);
  }

  const isFollowing = Boolean(followPosition);
  useEffect(() => {
    if (isFollowing) isDraggedRef.current = false;
  }, [isFollowing, selectedMarkerId]);

  const followContent = useEffectEvent((lat, lng) => {
    if (lat === undefined || isDraggedRef.current) return;
    mapRef.current.moveCamera({ lat, lng, zoom: camera.zoom });
  });
  const { lat: followedLat, lng: followedLng } = followPosition ?? {};
  useEffect(
    () => followContent(followedLat, followedLng),
    [followedLat, followedLng],
  );

  const hasContent = Boolean(
    fitBounds ?? fitPositions?.length ?? markers.length + lines.length,
  );
  const contentKey = isInteractive
    ? hasContent
    : JSON.stringify(getContentCamera());
  const isMovedByUser = () =>
    isInteractive &&
    (isDraggedRef.current ||
      Math.abs(camera.zoom - fittedZoomRef.current) > ZOOM_TOLERANCE);

  const handleFitRequest = useEffectEvent(fitContent);
  useEffect(() => handleFitRequest(), [fitKey]);

  const handleContentChange = useEffectEvent(() => {
    // A pin that the user has just placed is already where they are looking.
    if (!(isPinPlaceable && isMovedByUser())) fitContent();
  });
  useEffect(() => handleContentChange(), [contentKey]);

  const handleResize = useEffectEvent(() => {
    if (!isMovedByUser() && !isFollowing) fitContent();
  });
  useEffect(() => handleResize(), [size.width]);

  const reportView = useEffectEvent((view) => onViewChange?.(view));
  useEffect(() => {
    reportView({ ...camera, bounds: getViewBounds(camera, size) });
  }, [camera, size]);

  return {
    camera,
    fitContent,
    viewProps: {
      ref: mapRef,
      camera,
      onCameraChange: setCamera,
      onDrag() {
        isDraggedRef.current = true;
        onDrag?.();
      },
    },

    zoomBy(steps) {
      const zoom = clampZoom(camera.zoom + steps);
      mapRef.current.moveCamera({ ...camera, zoom });
    },

    /** Zooms in on a cluster, by at least one step. */
    expandBounds(bounds) {
      const { min, max } = EXPANSION_ZOOM_STEPS;
      const target = getFitCamera(
        bounds,
        getPaddedSize(size),
        camera.zoom + max,
      );
      const zoom = Math.min(Math.max(target.zoom, camera.zoom + min), MAX_ZOOM);
      mapRef.current.moveCamera({ ...target, zoom });
    },
  };
}
