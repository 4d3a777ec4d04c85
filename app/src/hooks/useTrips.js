import { useApiQuery } from "./useApiQuery";
import { useServices } from "./useServices";
import { useUser } from "./useUser";

const NO_TRIPS = [];

/**
 * The query of the traveller's trips, with `trips`: empty until loaded, and for anyone else.
 * @param {object} [options] TanStack Query options
 */
export function useTrips(options) {
  const isTraveller = useUser()?.role === "traveller";
  const query = useApiQuery({
    ...useServices().trips.query,
    enabled: isTraveller,
    ...options,
  });
  return { ...query, trips: query.data?.items ?? NO_TRIPS };
}
