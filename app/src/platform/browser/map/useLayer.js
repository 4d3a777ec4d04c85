import { createContext, useContext, useLayoutEffect } from "react";

export const LeafletContext = createContext(null);

export const useLeafletMap = () => useContext(LeafletContext);

/** Keeps a memoised Leaflet `layer` on the map while the component is mounted. */
export function useLayer(layer) {
  const map = useLeafletMap();
  useLayoutEffect(() => {
    layer.addTo(map);
    return () => layer.remove();
  }, [layer, map]);
}
