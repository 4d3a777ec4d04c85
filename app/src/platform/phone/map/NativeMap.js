import { memo, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Polyline } from "react-native-maps";
import { useTheme } from "~/theme/useTheme";
import { NativeMarker } from "./NativeMarker";
import { fromCoordinate, fromRegion, toCoordinate, toRegion } from "./regions";

const ANIMATION_DURATION_MS = 300;

const NativeLine = memo(function NativeLine({ line }) {
  return (
    <Polyline
      coordinates={line.positions.map(toCoordinate)}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineDashPattern={line.dashPattern}
    />
  );
});

/** @param {import("../../mapInterface").MapViewProps} props */
export function NativeMap({
  ref,
  camera,
  size,
  markers,
  lines,
  isInteractive,
  onCameraChange,
  onDrag,
  onMarkerPress,
  onPress,
}) {
  const { isDark } = useTheme();
  const [initialRegion] = useState(() => toRegion(camera, size));
  const mapRef = useRef(null);
  const isReadyRef = useRef(false);
  const requestedRegionRef = useRef(initialRegion);

  // The native view drops a command that arrives before it is ready.
  function showRequestedRegion() {
    if (!isReadyRef.current) return;
    const region = requestedRegionRef.current;
    mapRef.current.animateToRegion(region, ANIMATION_DURATION_MS);
  }

  useImperativeHandle(ref, () => ({
    moveCamera(target) {
      requestedRegionRef.current = toRegion(target, size);
      showRequestedRegion();
    },
  }));

  function handleMapReady() {
    isReadyRef.current = true;
    showRequestedRegion();
  }

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // Android also reports a marker's press to the map.
    if (action !== "marker-press") onPress?.(fromCoordinate(coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? "dark" : "light"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={(region) =>
        onCameraChange(fromRegion(region, size))
      }
      onPanDrag={onDrag}
      onPress={handlePress}
      onPoiClick={handlePress}
    >
      {lines.map((line) => (
        <NativeLine key={line.id} line={line} />
      ))}
      {markers.map(({ bounds, ...marker }) => (
        <NativeMarker key={marker.id} {...marker} onPress={onMarkerPress} />
      ))}
    </MapView>
  );
}
