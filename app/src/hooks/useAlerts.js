import { isAlertCurrent } from "@portolan/rules/alerts.js";
import { SECOND_MS } from "@portolan/rules/durations.js";
import {
  getAlertQuery,
  getCountryAlertsQuery,
} from "~/stores/alerts/alertQueries";
import { useAlertInbox } from "./useAlertInbox";
import { mergePages, useApiPages } from "./useApiPages";
import { useApiQuery } from "./useApiQuery";
import { useNow } from "./useNow";
import { useServices } from "./useServices";

const UNFOLLOWED_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Frames come only for followed or visited countries; any other is polled while on screen. */
function useUpdateOptions(country) {
  return useAlertInbox().countries.includes(country)
    ? { isLive: true }
    : { refetchInterval: UNFOLLOWED_POLL_INTERVAL_MS };
}

/** A useApiPages result for a country's alerts, with `fetchedAt`. It hides cached ones that expired. */
export function useCountryAlerts(country) {
  const now = useNow();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useApiPages({
    ...getCountryAlertsQuery(country),
    ...useUpdateOptions(country),
    select: mergePages,
  });
  return {
    data: data?.items.filter((alert) => isAlertCurrent(alert, now)),
    fetchedAt: data?.fetchedAt,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
  };
}

/** One alert, shown at once, and offline, when a cached list has it. */
export function useAlert(id) {
  const cachedAlert = useServices().alerts.findCachedAlert(id);
  return useApiQuery({
    ...getAlertQuery(id),
    ...useUpdateOptions(cachedAlert?.country),
    initialData: cachedAlert,
    staleTime: 0,
  });
}
