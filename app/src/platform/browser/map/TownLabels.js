import { unwrapLongitude } from "@portolan/rules/geometry.js";
import { getTownKey, getTownName } from "@portolan/rules/townNames.js";
import { keepPreviousData } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { getViewBounds, toSnappedBbox } from "~/geography/camera";
import { listMainTownsInBounds } from "~/geography/mainTowns";
import { useApiQuery } from "~/hooks/useApiQuery";
import { layOutLabels } from "./layOutLabels";
import { NearestTownCaption } from "./NearestTownCaption";
import { TownLabel } from "./TownLabel";
import { useLeafletMap } from "./useLayer";

// Further out, the bundled towns alone fill the map.
const MIN_ZOOM_FOR_ALL_TOWNS = 6;
const MAX_CANDIDATE_COUNT = 400;

/** The towns in view, most populous first: the bundled ones, then the server's. */
function useTownsInView(camera, size) {
  const bounds = useMemo(() => getViewBounds(camera, size), [camera, size]);
  const bbox = toSnappedBbox(bounds, camera.zoom);
  const { data } = useApiQuery({
    queryKey: ["towns", bbox],
    path: "/towns",
    params: { bbox },
    enabled: camera.zoom >= MIN_ZOOM_FOR_ALL_TOWNS,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return useMemo(() => {
    const mainTowns = listMainTownsInBounds(bounds);
    const mainKeys = new Set(mainTowns.map(getTownKey));
    const otherTowns = (data?.items ?? []).filter(
      (town) => !mainKeys.has(getTownKey(town)),
    );
    return mainTowns.concat(otherTowns).slice(0, MAX_CANDIDATE_COUNT);
  }, [bounds, data]);
}

export function TownLabels({ camera, size, markers }) {
  const { i18n } = useTranslation();
  const map = useLeafletMap();
  const towns = useTownsInView(camera, size);
  const centerLng = map.getCenter().lng;

  function projectPoint(point) {
    const lng = unwrapLongitude(point.lng, centerLng);
    const { x, y } = map.latLngToContainerPoint([point.lat, lng]);
    return { ...point, lng, x, y };
  }

  const translateTown = (town) => ({
    ...town,
    name: getTownName(town, i18n.language),
  });

  const labels = layOutLabels(
    towns.map(translateTown).map(projectPoint),
    markers.map(projectPoint),
    size,
  );
  if (labels.length === 0) return <NearestTownCaption position={camera} />;
  return labels.map(({ x, y, ...label }) => (
    <TownLabel key={`${label.name} ${label.lat}`} {...label} />
  ));
}
