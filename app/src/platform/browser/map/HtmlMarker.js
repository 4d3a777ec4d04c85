import { divIcon, marker as createMarker } from "leaflet";
import { useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";
import { useLayer } from "./useLayer";

// Leaflet adds a marker's pixel row to its z-index.
const Z_INDEX_STEP = 10_000;

/** Renders React children with their origin at a position of the map. */
export function HtmlMarker({ lat, lng, zIndex, children }) {
  const [element] = useState(() => document.createElement("div"));
  const [layer] = useState(() =>
    createMarker([lat, lng], {
      icon: divIcon({ html: element, className: "", iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
    }),
  );
  useLayer(layer);
  useLayoutEffect(() => {
    layer.setLatLng([lat, lng]).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [layer, lat, lng, zIndex]);
  return createPortal(children, element);
}
