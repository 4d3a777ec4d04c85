import { MINUTE_MS, SECOND_MS } from "@portolan/rules/durations.js";
import { hydrate, QueryClient } from "@tanstack/react-query";

const STORAGE_PREFIX = "query:";
// A launch parses and refetches every stored page, however far the user once scrolled.
const MAX_STORED_PAGE_COUNT = 4;

function limitStoredPages(data) {
  if (!data.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/**
 * @typedef {object} ApiQuery Describes a GET request and its place in the cache.
 * @property {unknown[]} queryKey starts with the subject; must reflect `params`
 * @property {string} path
 * @property {object} [params]
 * @property {boolean} [isPersisted] kept on the device for offline use, until sign-out
 */

/** Server data, in a TanStack Query cache that belongs to the signed-in user. */
export function createServerCache({ api, socket, clock, storage, events }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The system's connectivity is a hint, never a reason not to try.
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: 30 * SECOND_MS,
      },
      mutations: { networkMode: "always" },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });

  /**
   * @param {ApiQuery} query other TanStack options pass through
   * @returns TanStack Query options
   */
  const toQueryOptions = ({ path, params, isPersisted, ...options }) => ({
    async queryFn({ signal, pageParam: cursor }) {
      const data = await api.get(path, {
        params: { ...params, cursor },
        signal,
      });
      // Screens that work offline say how old their data is.
      return isPersisted
        ? { ...data, fetchedAt: clock.now().toISOString() }
        : data;
    },
    meta: { isPersisted },
    gcTime: isPersisted ? Infinity : 5 * MINUTE_MS,
    ...options,
  });

  /** Refetches the queries under `queryKey`. Calls during a fetch share the next one. */
  async function refresh(queryKey) {
    const refetch = (filters) =>
      queryClient.invalidateQueries(filters, { cancelRefetch: false });
    const fetchingQueries = queryClient
      .getQueryCache()
      .findAll({ queryKey, fetchStatus: "fetching" });
    await refetch({ queryKey });
    // A request that was already in flight may predate the change.
    await refetch({ predicate: (query) => fetchingQueries.includes(query) });
  }

  let role = null;

  queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type !== "success" || !query.meta?.isPersisted) return;
    const { queryKey, queryHash, state, meta } = query;
    storage.set(STORAGE_PREFIX + queryHash, {
      queryKey,
      queryHash,
      state: { ...state, data: limitStoredPages(state.data) },
      meta,
      role,
    });
  });

  // A former operator's phone must not keep other people's cases.
  function removeQueriesOfOtherRoles() {
    for (const query of storage.listValues(STORAGE_PREFIX)) {
      if (query.role && query.role !== role) {
        storage.remove(STORAGE_PREFIX + query.queryHash);
      }
    }
  }

  events.on("signedIn", (user) => {
    role = user.role;
    removeQueriesOfOtherRoles();
    const queries = storage.listValues(STORAGE_PREFIX);
    hydrate(queryClient, { queries, mutations: [] });
  });
  events.on("signedOut", () => queryClient.clear());
  events.on("foreground", () => {
    // An idle socket is about to open or fail, and either refetches everything.
    if (socket.store.getState().status !== "idle")
      queryClient.invalidateQueries();
  });
  socket.store.subscribe(({ status }, previous) => {
    if (previous.status === "idle" && status === "failed") {
      queryClient.invalidateQueries({}, { cancelRefetch: false });
    }
  });
  // Frames sent while the socket was closed are lost.
  events.on("socketOpened", () => refresh([]));

  return {
    queryClient,
    toQueryOptions,
    refresh,
    /** Fetches an ApiQuery into the cache, with no screen mounted. */
    load: (query) =>
      queryClient.fetchQuery(toQueryOptions({ staleTime: 0, ...query })),
  };
}
