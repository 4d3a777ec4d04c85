import { isInBounds } from "@portolan/rules/geometry.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { MARKER_SIZE } from "~/components/MapMarker";
import { clampZoom, getMetresPerPoint } from "~/geography/camera";
import { clusterMarkers } from "./clusterMarkers";

const formatCount = (count) =>
  count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;

function getZIndex({ isPassive, isAlwaysShown }, isSelected) {
  if (isSelected) return 3;
  if (isPassive) return 0;
  return isAlwaysShown ? 2 : 1;
}

/**
 * The markers and clusters near `view`, as MapView draws them.
 * @returns {import("~/platform/mapInterface").DrawnMarker[]} a cluster also has `bounds`
 */
export function useDrawnMarkers({
  markers,
  clusters,
  view,
  selectedMarkerId,
  isClustered,
  isPressable,
}) {
  const { t } = useTranslation();
  const zoom = Math.floor(clampZoom(view.zoom));

  const grouped = useMemo(() => {
    if (!isClustered) return { markers, clusters };
    const isKeptApart = (marker) =>
      marker.isAlwaysShown || marker.id === selectedMarkerId;
    const result = clusterMarkers(
      markers.filter((marker) => !isKeptApart(marker)),
      zoom,
    );
    return {
      markers: result.markers.concat(markers.filter(isKeptApart)),
      clusters: result.clusters,
    };
  }, [markers, clusters, isClustered, selectedMarkerId, zoom]);

  const markerRadiusM = (getMetresPerPoint(view) * MARKER_SIZE) / 2;
  const isNearView = (position) => isInBounds(position, view.bounds);

  function drawMarker(marker) {
    const { id, lat, lng, name, label, icon, tone = "primary" } = marker;
    const isSelected = id === selectedMarkerId;
    return {
      id,
      lat,
      lng,
      name,
      label,
      icon,
      tone,
      isSelected,
      // A circle that the marker would cover is not drawn.
      radiusM: marker.accuracyM > markerRadiusM ? marker.accuracyM : null,
      isPressable: isPressable && !marker.isPassive,
      zIndex: getZIndex(marker, isSelected),
    };
  }

  const drawCluster = ({ count, tone = "primary", ...cluster }) => ({
    ...cluster,
    tone,
    name: t("map.cluster", { count }),
    label: formatCount(count),
    radiusM: null,
    isPressable: true,
    zIndex: 1,
  });

  return [
    ...grouped.clusters.filter(isNearView).map(drawCluster),
    ...grouped.markers.filter(isNearView).map(drawMarker),
  ];
}
