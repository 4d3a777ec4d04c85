import { circle } from "leaflet";
import { memo, useMemo } from "react";
import { MapMarker, MARKER_SIZE } from "~/components/MapMarker";
import { useTheme } from "~/theme/useTheme";
import { HtmlMarker } from "./HtmlMarker";
import { useLayer } from "./useLayer";

const CIRCLE_OPTIONS = { weight: 1, fillOpacity: 0.12, interactive: false };
const IMAGE_STYLE = {
  position: "absolute",
  top: -MARKER_SIZE / 2,
  left: -MARKER_SIZE / 2,
};
const BUTTON_STYLE = {
  ...IMAGE_STYLE,
  padding: 0,
  border: 0,
  borderRadius: "50%",
  background: "none",
  cursor: "pointer",
  pointerEvents: "auto",
};

function AccuracyCircle({ lat, lng, radiusM, tone }) {
  const color = useTheme().tones[tone].background;
  useLayer(
    useMemo(
      () => circle([lat, lng], { ...CIRCLE_OPTIONS, radius: radiusM, color }),
      [lat, lng, radiusM, color],
    ),
  );
  return null;
}

/** @param {import("../../mapInterface").DrawnMarker & {onPress: Function}} props */
export const LeafletMarker = memo(function LeafletMarker({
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
  const { tone, isSelected } = appearance;
  return (
    <HtmlMarker lat={lat} lng={lng} zIndex={zIndex}>
      {radiusM !== null && (
        <AccuracyCircle lat={lat} lng={lng} radiusM={radiusM} tone={tone} />
      )}
      {isPressable ? (
        <button
          type="button"
          aria-label={name}
          aria-current={isSelected || undefined}
          title={name}
          style={BUTTON_STYLE}
          onClick={() => onPress(id)}
        >
          <MapMarker {...appearance} />
        </button>
      ) : (
        <div role="img" aria-label={name} style={IMAGE_STYLE}>
          <MapMarker {...appearance} />
        </div>
      )}
    </HtmlMarker>
  );
});
