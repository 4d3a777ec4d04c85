import { useApiQuery } from "./useApiQuery";
import { useServices } from "./useServices";
import { useUser } from "./useUser";

const NO_TRIPS = [];

/** The query of the traveller's trips, with `trips`: empty until loaded, and for anyone else. */
export function useTrips() {
  const isTraveller = useUser()?.role === "traveller";
  const query = useApiQuery({
    ...useServices().trips.query,
    enabled: isTraveller,
  });
  return { ...query, trips: query.data?.items ?? NO_TRIPS };
}
