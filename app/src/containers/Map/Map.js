import { Suspense, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getViewBounds } from "~/geography/camera";
import { useServices } from "~/hooks/useServices";
import { useStableCallback } from "~/hooks/useStableCallback";
import { useMapColors } from "~/theme/useMapColors";
import { MapControls } from "./MapControls";
import { MapUnavailable } from "./MapUnavailable";
import { ScaleBar } from "./ScaleBar";
import { useCamera } from "./useCamera";
import { useDrawnLines } from "./useDrawnLines";
import { useDrawnMarkers } from "./useDrawnMarkers";

const EMPTY_LIST = [];

/**
 * @typedef {object} Marker
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {string} name its accessible name
 * @property {string} [label] up to four characters; or `icon`
 * @property {string} [tone] a key of `theme.tones`
 * @property {number|null} [accuracyM] the radius of a circle around it
 * @property {boolean} [isAlwaysShown] never part of a cluster
 * @property {boolean} [isPassive] cannot be pressed, and lies under other markers
 *
 * @typedef {{id: string, lat: number, lng: number, count: number, bounds: object}} Cluster
 * @typedef {{id: string, positions: {lat, lng}[], tone?: string, isDashed?: boolean}} Line
 */

function MeasuredMap({
  size,
  markers = EMPTY_LIST,
  clusters = EMPTY_LIST,
  lines = EMPTY_LIST,
  selectedMarkerId,
  isClustered,
  isInteractive = true,
  onMarkerPress,
  onMapPress,
  ...cameraOptions
}) {
  const { MapView } = useServices().platform;
  const { camera, viewProps, zoomBy, expandBounds, fitContent } = useCamera({
    ...cameraOptions,
    size,
    markers,
    lines,
    isInteractive,
    isPinPlaceable: Boolean(onMapPress),
    selectedMarkerId,
  });
  const view = useMemo(() => {
    // Twice the view, so that markers are in place before a drag reveals them.
    const drawnSize = { width: 2 * size.width, height: 2 * size.height };
    return { ...camera, bounds: getViewBounds(camera, drawnSize) };
  }, [camera, size]);
  const drawnMarkers = useDrawnMarkers({
    markers,
    clusters,
    view,
    selectedMarkerId,
    isClustered,
    isPressable: Boolean(onMarkerPress),
  });
  const handleMarkerPress = useStableCallback((id) => {
    const bounds = drawnMarkers.find((marker) => marker.id === id)?.bounds;
    if (bounds) expandBounds(bounds);
    else onMarkerPress?.(id);
  });

  return (
    <>
      <MapView
        {...viewProps}
        size={size}
        markers={drawnMarkers}
        lines={useDrawnLines(lines)}
        isInteractive={isInteractive}
        onMarkerPress={handleMarkerPress}
        onPress={onMapPress}
      />
      <ScaleBar camera={camera} />
      {isInteractive && (
        <MapControls
          mapHeight={size.height}
          onZoom={zoomBy}
          onFit={fitContent}
        />
      )}
    </>
  );
}

/**
 * The map of every screen. Give it a height or `flex` in `style`; children lie over it.
 * @param {string} [props.label] the accessible name
 * @param {Marker[]} [props.markers]
 * @param {Cluster[]} [props.clusters] made by the server; `isClustered` groups `markers` here
 * @param {Line[]} [props.lines] memoise them: a new array redraws every line
 * @param {(id: string) => void} [props.onMarkerPress] see also `selectedMarkerId`
 * @param {(position: {lat, lng}) => void} [props.onMapPress]
 * @param {boolean} [props.isInteractive] when false, a picture that always fits its content
 * @see useCamera for the props that position the map
 */
export function Map({ label, style, children, ...props }) {
  const { t } = useTranslation();
  const { MapView } = useServices().platform;
  const backgroundColor = useMapColors().land;
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A covered screen has no size in a browser.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      role="region"
      aria-label={label ?? t("map.label")}
      style={[styles.map, { backgroundColor }, style]}
      onLayout={handleLayout}
    >
      {!MapView && <MapUnavailable />}
      {MapView && size && (
        <Suspense>
          <MeasuredMap size={size} {...props} />
        </Suspense>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: "hidden" } });
