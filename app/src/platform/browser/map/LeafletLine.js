import { getBounds, getBoundsCenter } from "@portolan/rules/geometry.js";
import { polyline } from "leaflet";
import { useMemo } from "react";
import { useLayer } from "./useLayer";

/** @param {import("../../mapInterface").DrawnLine} props.line */
export function LeafletLine({ line, centerLng }) {
  const lineCenter = useMemo(
    () => getBoundsCenter(getBounds(line.positions)),
    [line],
  );
  const lngOffset = 360 * Math.round((centerLng - lineCenter.lng) / 360);
  const layer = useMemo(
    () =>
      polyline(
        line.positions.map(({ lat, lng }) => [lat, lng + lngOffset]),
        {
          color: line.color,
          weight: line.width,
          dashArray: line.dashPattern?.join(" "),
          interactive: false,
        },
      ),
    [line, lngOffset],
  );
  useLayer(layer);
  return null;
}
