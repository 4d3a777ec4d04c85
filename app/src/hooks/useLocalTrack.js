import { buildTrack } from "@portolan/rules/tracks.js";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useServices } from "./useServices";

/** The track that this phone recorded for a session, private fixes included; undefined while loading. */
export function useLocalTrack({ id, lastFix, intervalMin }) {
  const { tracker } = useServices();
  return useQuery({
    queryKey: ["tracking", "localTrack", id, lastFix?.id, intervalMin],
    queryFn: async () =>
      tracker ? buildTrack(await tracker.listFixes(id), intervalMin) : [],
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}
