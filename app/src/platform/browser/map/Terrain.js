import { useQuery } from "@tanstack/react-query";
import { canvas, layerGroup, polygon, polyline } from "leaflet";
import { memo, useEffect, useState } from "react";
import { useMapColors } from "~/theme/useMapColors";
import {
  listVisibleRings,
  loadDetailedCountries,
  loadOverviewShapes,
} from "./terrainShapes";
import { useLayer, useLeafletMap } from "./useLayer";

const MIN_DETAIL_ZOOM = 7;
// How far beyond each edge of the view the terrain is drawn, as a fraction of it.
const VIEW_PADDING = 0.5;

/** A failed download is retried whenever server data is refreshed; a success is final. */
const toLazyQuery = (name, queryFn) => ({
  queryKey: ["terrain", name],
  queryFn,
  staleTime: ({ state }) => (state.data ? "static" : 0),
  gcTime: Infinity,
  structuralSharing: false,
});

function createTerrainLayer(shapes, viewBounds, colors, renderer) {
  const view = {
    west: viewBounds.getWest(),
    south: viewBounds.getSouth(),
    east: viewBounds.getEast(),
    north: viewBounds.getNorth(),
  };
  const drawShapes = (createPath, kind, style) =>
    listVisibleRings(shapes[kind], view).map((rings) =>
      createPath(rings, {
        renderer,
        interactive: false,
        fillOpacity: 1,
        ...style,
      }),
    );
  const outline = { color: colors.border, weight: 0.8 };
  return layerGroup([
    ...drawShapes(polygon, "countries", { ...outline, fillColor: colors.land }),
    ...drawShapes(polyline, "rivers", { color: colors.water, weight: 1.5 }),
    ...drawShapes(polygon, "lakes", { ...outline, fillColor: colors.water }),
  ]);
}

/** Coasts, borders, lakes and rivers. Until they load, the map is plain land. */
export const Terrain = memo(function Terrain({ camera, isInteractive }) {
  const map = useLeafletMap();
  const colors = useMapColors();
  const [renderer] = useState(() =>
    canvas({ pane: "tilePane", padding: VIEW_PADDING }),
  );
  useLayer(renderer);

  const isDetailed = camera.zoom >= MIN_DETAIL_ZOOM;
  const overview = useQuery(toLazyQuery("overview", loadOverviewShapes)).data;
  const detail = useQuery({
    ...toLazyQuery("detail", loadDetailedCountries),
    // The detail is 3.7 MB to parse, which a preview beside the Call button must not cost.
    enabled: isDetailed && isInteractive,
  }).data;

  useEffect(() => {
    if (!overview) return;
    const countries = (isDetailed && detail) || overview.countries;
    const layer = createTerrainLayer(
      { ...overview, countries },
      map.getBounds().pad(VIEW_PADDING),
      colors,
      renderer,
    ).addTo(map);
    map.getContainer().style.background = colors.water;
    return () => layer.remove();
  }, [map, renderer, camera, colors, overview, detail, isDetailed]);

  return null;
});
