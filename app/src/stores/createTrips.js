import { getTripStatus } from "@portolan/rules/trips.js";
import { matchQuery } from "@tanstack/react-query";
import { createCompleteListQuery } from "~/network/createCompleteListQuery";

/**
 * The traveller's trips. Each time the list is fetched or changed, `events` gets
 * "tripsChanged" with the current and upcoming ones.
 */
export function createTrips({ api, clock, serverCache, events }) {
  const { queryClient } = serverCache;
  const queryKey = ["trips"];

  function emitChange(trips) {
    const unfinishedTrips = trips.filter(
      (trip) => getTripStatus(trip, clock.now()) !== "past",
    );
    events.emit("tripsChanged", unfinishedTrips);
  }

  queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === "success" && matchQuery({ queryKey }, query)) {
      emitChange(query.state.data.items);
    }
  });

  /** Applies a write to the cached list, so that it shows even if the refetch fails. */
  async function replaceCachedTrip(tripId, replacements) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (data) => {
      if (!data) return undefined;
      const otherTrips = data.items.filter((trip) => trip.id !== tripId);
      return { ...data, items: [...otherTrips, ...replacements] };
    });
    serverCache.refresh(queryKey);
  }

  return {
    query: createCompleteListQuery(
      { api, clock },
      { queryKey, path: "/trips" },
    ),

    async saveTrip(tripId, fields) {
      const trip = await api.put(`/trips/${tripId}`, fields);
      await replaceCachedTrip(tripId, [trip]);
    },

    async deleteTrip(tripId) {
      await api.delete(`/trips/${tripId}`);
      await replaceCachedTrip(tripId, []);
    },
  };
}
