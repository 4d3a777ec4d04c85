import { roundSearchPosition, sortByDistance } from "@portolan/rules/places.js";
import { keepPreviousData } from "@tanstack/react-query";
import { useMemo } from "react";
import { useApiPages } from "~/hooks/useApiPages";
import { useConnection } from "~/hooks/useConnection";
import { useUser } from "~/hooks/useUser";

const mergePages = ({ pages }) => ({
  items: pages.flatMap((page) => page.items),
  missingTypes: pages[0].missingTypes,
});

/**
 * The places that match `filter`, nearest to `origin` first. Each search has its
 * own cache entry, so a slow older reply cannot replace a newer one.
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
  });
  const places = useMemo(
    () =>
      origin && query.data ? sortByDistance(query.data.items, origin) : [],
    [query.data, origin],
  );
  const isOffline = !isOnline || query.error?.code === "unreachable";
  return {
    query,
    places,
    missingTypes: query.data?.missingTypes ?? [],
    isOffline,
  };
}
