import { memo } from "react";
import { FONTS } from "~/theme/metrics";
import { useMapColors } from "~/theme/useMapColors";
import { useTheme } from "~/theme/useTheme";
import { HtmlMarker } from "./HtmlMarker";

const MIN_CITY_POPULATION = 750_000;
const CITY_STYLE = { dotSize: 7, font: `13px/18px ${FONTS.semiBold}` };
const TOWN_STYLE = { dotSize: 5, font: `12px/18px ${FONTS.regular}` };

export const TownLabel = memo(function TownLabel({
  name,
  lat,
  lng,
  population,
  side,
  gap,
}) {
  const { colors } = useTheme();
  const { land } = useMapColors();
  const { dotSize, font } =
    population >= MIN_CITY_POPULATION ? CITY_STYLE : TOWN_STYLE;
  const dotStyle = {
    position: "absolute",
    inset: -dotSize / 2,
    borderRadius: "50%",
    background: colors.outline,
  };
  const nameStyle = {
    position: "absolute",
    top: -9,
    [side === "right" ? "left" : "right"]: gap,
    font,
    whiteSpace: "nowrap",
    color: colors.muted,
    paintOrder: "stroke",
    WebkitTextStroke: `3px ${land}`,
  };
  return (
    <HtmlMarker lat={lat} lng={lng} zIndex={-1}>
      <span style={dotStyle} />
      <span aria-hidden style={nameStyle}>
        {name}
      </span>
    </HtmlMarker>
  );
});
