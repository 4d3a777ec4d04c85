import { SECOND_MS } from "@portolan/rules/durations.js";

// No frame announces a change of trip, so whereabouts are polled.
const POLLING = { staleTime: 0, refetchInterval: 30 * SECOND_MS };

export const ROLL_CALLS_KEY = ["rollCalls"];
export const WHEREABOUTS_KEY = ["whereabouts"];

export const OWN_ROLL_CALLS_QUERY = {
  queryKey: [...ROLL_CALLS_KEY, "own"],
  path: "/me/roll-calls",
  isPersisted: true,
  isLive: true,
};

export const ROLL_CALL_LIST_QUERY = {
  queryKey: [...ROLL_CALLS_KEY, "list"],
  path: "/roll-calls",
  isLive: true,
};

export const getRollCallQuery = (id) => ({
  queryKey: [...ROLL_CALLS_KEY, "summary", id],
  path: `/roll-calls/${id}/summary`,
  isLive: true,
});

export const getBoardQuery = (id, params) => ({
  queryKey: [...ROLL_CALLS_KEY, "people", id, params],
  path: `/roll-calls/${id}/people`,
  params,
  isLive: true,
});

export const getUnaskedQuery = (id, params) => ({
  queryKey: [...WHEREABOUTS_KEY, "unasked", id, params],
  path: `/roll-calls/${id}/unasked`,
  params,
  ...POLLING,
});

export const WHEREABOUTS_COUNTRIES_QUERY = {
  queryKey: [...WHEREABOUTS_KEY, "countries"],
  path: "/whereabouts/countries",
  ...POLLING,
};

export const getWhereaboutsQuery = (params) => ({
  queryKey: [...WHEREABOUTS_KEY, "people", params],
  path: "/whereabouts",
  params,
  ...POLLING,
});

export const getTravellersQuery = (params) => ({
  queryKey: [...WHEREABOUTS_KEY, "travellers", params],
  path: "/travellers",
  params,
  staleTime: 0,
});
