import { SECOND_MS } from "@portolan/rules/durations.js";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useServices } from "./useServices";

const POLL_INTERVAL_MS = 8 * SECOND_MS;

/** The TanStack options of an ApiQuery that a screen shows. */
export function useQueryOptions({ isLive, ...query }) {
  const { serverCache, socket } = useServices();
  const isFocused = useIsFocused();
  const isMissingFrames = useStore(
    socket.store,
    ({ status }) => isLive && status !== "open",
  );

  // Also after a failed refetch, since the frame that asked for it will not come again.
  const getPollInterval = ({ state }) =>
    isLive &&
    (isMissingFrames ||
      state.error?.code === "unreachable" ||
      state.error?.status >= 500)
      ? POLL_INTERVAL_MS
      : false;

  return serverCache.toQueryOptions({
    subscribed: isFocused,
    // The server cache refetches as soon as an idle socket opens or fails.
    refetchOnMount: () => socket.store.getState().status !== "idle",
    refetchInterval: getPollInterval,
    ...query,
  });
}

/**
 * Reads server data, from the cache first. It pauses while its screen is
 * covered, unless `subscribed: true` is passed.
 * @param {import("~/network/createServerCache").ApiQuery & {isLive?: boolean}} query
 *   `isLive` marks data that frames keep current; it is polled while the socket is down
 */
export const useApiQuery = (query) => useQuery(useQueryOptions(query));
