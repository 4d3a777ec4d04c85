import { roundSearchPosition, sortByDistance } from "@portolan/rules/places.js";
import { keepPreviousData } from "@tanstack/react-query";
import { useMemo } from "react";
import { mergePages, useApiPages } from "~/hooks/useApiPages";
import { useConnection } from "~/hooks/useConnection";
import { useSavedAreas } from "~/hooks/useSavedAreas";
import { useUser } from "~/hooks/useUser";

const RETRY_INTERVAL_MS = 10_000;

const isUnreachable = ({ error }) => error?.code === "unreachable";

/** Saved areas overlap, so a place can be in several. */
function listSavedPlaces(savedAreas, typeList) {
  const places = savedAreas
    .flatMap((area) => area.items)
    .filter((place) => !typeList || typeList.includes(place.type));
  return [...new Map(places.map((place) => [place.id, place])).values()];
}

/**
 * The places that match `filter`, nearest to `origin` first; offline, the saved ones.
 * Each search has its own cache entry, so a slow older reply cannot replace a newer one.
 * @param {{q: string, type: string}} filter
 */
export function usePlaceResults(origin, filter) {
  const { isOnline } = useConnection();
  const params = { ...filter, ...(origin && roundSearchPosition(origin)) };
  const query = useApiPages({
    queryKey: ["places", "search", params, useUser()?.locale],
    path: "/poi",
    params,
    enabled: origin !== null,
    placeholderData: keepPreviousData,
    select: mergePages,
    refetchInterval: ({ state }) => isUnreachable(state) && RETRY_INTERVAL_MS,
  });
  const isOffline = !isOnline || isUnreachable(query);
  const savedAreas = useSavedAreas();
  const places = useMemo(() => {
    const items = isOffline
      ? listSavedPlaces(savedAreas, filter.type)
      : (query.data?.items ?? []);
    return origin ? sortByDistance(items, origin) : items;
  }, [isOffline, savedAreas, filter.type, query.data, origin]);
  return {
    query,
    places,
    missingTypes: query.data?.missingTypes ?? [],
    isOffline,
  };
}
