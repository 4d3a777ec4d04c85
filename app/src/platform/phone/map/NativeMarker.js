import { memo, useRef } from "react";
import { View } from "react-native";
import { Circle, Marker } from "react-native-maps";
import { MapMarker } from "~/components/MapMarker";
import { useTheme } from "~/theme/useTheme";
import { toCoordinate } from "./regions";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FILL_OPACITY_HEX = "1f";

/** @param {import("../../mapInterface").DrawnMarker & {onPress: Function}} props */
export const NativeMarker = memo(function NativeMarker({
  id,
  lat,
  lng,
  name,
  radiusM,
  isPressable,
  zIndex,
  onPress,
  ...appearance
}) {
  const color = useTheme().tones[appearance.tone].background;
  const coordinate = toCoordinate({ lat, lng });
  const markerRef = useRef(null);
  return (
    <>
      {radiusM !== null && (
        <Circle
          center={coordinate}
          radius={radiusM}
          strokeColor={color}
          fillColor={color + FILL_OPACITY_HEX}
        />
      )}
      <Marker
        // The picture is captured once, so a new appearance needs a new marker.
        key={JSON.stringify({ ...appearance, color })}
        ref={markerRef}
        tracksViewChanges={false}
        coordinate={coordinate}
        anchor={CENTER_ANCHOR}
        zIndex={zIndex}
        accessibilityLabel={name}
        stopPropagation
        onPress={isPressable ? () => onPress(id) : undefined}
      >
        {/* Android captures the first child as soon as it has a size, maybe before its content does. */}
        <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
          <MapMarker {...appearance} />
        </View>
      </Marker>
    </>
  );
});
