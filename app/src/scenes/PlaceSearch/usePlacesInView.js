import { keepPreviousData } from "@tanstack/react-query";
import { APPEARANCE_BY_PLACE_TYPE } from "~/containers/Places/placeAppearance";
import { clampZoom, toSnappedBbox } from "~/geography/camera";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useUser } from "~/hooks/useUser";

function toViewParams(view) {
  const zoom = Math.round(clampZoom(view.zoom));
  return { bbox: toSnappedBbox(view.bounds, zoom), zoom };
}

/** The single places and clusters of a map `view`; offline, the saved places. */
export function usePlacesInView(view, filter, results) {
  const params = { ...filter, ...(view && toViewParams(view)) };
  const { data } = useApiQuery({
    queryKey: ["places", "clusters", params, useUser()?.locale],
    path: "/poi",
    params,
    enabled: view !== null,
    placeholderData: keepPreviousData,
  });

  if (results.isOffline) return { places: results.places, clusters: [] };
  const groups = data?.clusters ?? [];
  const tone = APPEARANCE_BY_PLACE_TYPE[filter.type]?.tone ?? "stale";
  return {
    places: groups.flatMap((group) => group.place ?? []),
    clusters: groups
      .filter((group) => !group.place)
      .map(({ place, ...cluster }) => ({
        ...cluster,
        id: `${cluster.lat} ${cluster.lng}`,
        tone,
      })),
  };
}
