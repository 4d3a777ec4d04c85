import "leaflet/dist/leaflet.css";
import { unwrapLongitude, wrapLongitude } from "@portolan/rules/geometry.js";
import { map as createMap } from "leaflet";
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { MAX_ZOOM, MIN_ZOOM } from "~/geography/camera";
import { Basemap } from "./Basemap";
import { LeafletLine } from "./LeafletLine";
import { LeafletMarker } from "./LeafletMarker";
import { LeafletContext } from "./useLayer";

const CONTAINER_STYLE = {
  position: "absolute",
  top: 0,
  left: 0,
  // Keeps Leaflet's panes under the controls that follow it.
  zIndex: 0,
  background: "transparent",
  outlineOffset: -2,
};

const getMapOptions = (isInteractive) => ({
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  zoomSnap: 0,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  // Leaflet ignores setView during a zoom animation, and throws if removed during one.
  zoomAnimation: false,
  dragging: isInteractive,
  touchZoom: isInteractive,
  scrollWheelZoom: isInteractive,
  doubleClickZoom: isInteractive,
  boxZoom: isInteractive,
  keyboard: isInteractive,
});

/** @param {import("../../mapInterface").MapViewProps} props */
export function MapView({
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
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const [map, setMap] = useState(null);
  // Leaflet's longitudes run past ±180°; layers go on the copy of the world in view.
  const [centerLng, setCenterLng] = useState(camera.lng);

  const handleMoveEnd = useEffectEvent(({ target }) => {
    const { lat, lng } = target.getCenter();
    setCenterLng(lng);
    onCameraChange({ lat, lng: wrapLongitude(lng), zoom: target.getZoom() });
  });
  const handleDragStart = useEffectEvent(onDrag);
  const handleClick = useEffectEvent(({ latlng, originalEvent }) => {
    if (originalEvent.target.closest("button")) return;
    onPress?.({ lat: latlng.lat, lng: wrapLongitude(latlng.lng) });
  });
  const openMap = useEffectEvent(() =>
    createMap(containerRef.current, getMapOptions(isInteractive)).setView(
      camera,
      camera.zoom,
    ),
  );

  useLayoutEffect(() => {
    const leafletMap = openMap()
      .on("moveend", (event) => handleMoveEnd(event))
      .on("dragstart", () => handleDragStart())
      .on("click", (event) => handleClick(event));
    mapRef.current = leafletMap;
    setMap(leafletMap);
    return () => leafletMap.remove();
  }, []);

  useEffect(() => {
    mapRef.current.invalidateSize();
  }, [size]);

  useImperativeHandle(ref, () => ({
    moveCamera({ lat, lng, zoom }) {
      const center = [lat, unwrapLongitude(lng, centerLng)];
      mapRef.current.setView(center, zoom, { animate: false });
    },
  }));

  return (
    <LeafletContext value={map}>
      <div ref={containerRef} style={{ ...CONTAINER_STYLE, ...size }} />
      {map && (
        <>
          <Basemap
            camera={camera}
            size={size}
            markers={markers}
            isInteractive={isInteractive}
          />
          {lines.map((line) => (
            <LeafletLine key={line.id} line={line} centerLng={centerLng} />
          ))}
          {markers.map(({ bounds, lng, ...marker }) => (
            <LeafletMarker
              key={marker.id}
              {...marker}
              lng={unwrapLongitude(lng, centerLng)}
              onPress={onMarkerPress}
            />
          ))}
        </>
      )}
    </LeafletContext>
  );
}
