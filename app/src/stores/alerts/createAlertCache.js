import {
  COUNTRY_ALERTS_KEY,
  getAlertQuery,
  getCountryAlertsQuery,
  PUBLISHED_ALERTS_KEY,
} from "./alertQueries";
import { mergeAlert } from "./mergeAlert";

const listItems = (data) => data?.pages.flatMap((page) => page.items);

/** Reads and writes the alerts in the server cache. */
export function createAlertCache({ serverCache, clock }) {
  const { queryClient } = serverCache;

  /** A frame holds the whole alert, so its audience need not refetch all at once. */
  function applyToCountryList(alert) {
    const { queryKey } = getCountryAlertsQuery(alert.country);
    queryClient.setQueryData(queryKey, (data) => {
      if (!data) return undefined;
      const alertPage =
        data.pages.find(({ items }) =>
          items.some(({ id }) => id === alert.id),
        ) ?? data.pages[0];
      const mergedPage = {
        ...alertPage,
        items: mergeAlert(alertPage.items, alert),
        fetchedAt: clock.now().toISOString(),
      };
      return {
        ...data,
        pages: data.pages.map((page) =>
          page === alertPage ? mergedPage : page,
        ),
      };
    });
    // A reply in flight may predate the alert, and would overwrite it.
    if (queryClient.isFetching({ queryKey })) serverCache.refresh(queryKey);
  }

  return {
    applyAlert(alert) {
      queryClient.setQueryData(getAlertQuery(alert.id).queryKey, alert);
      applyToCountryList(alert);
      serverCache.refresh(PUBLISHED_ALERTS_KEY);
    },

    /** @returns {object[]|undefined} undefined when the country was never fetched */
    listCountryAlerts: (country) =>
      listItems(
        queryClient.getQueryData(getCountryAlertsQuery(country).queryKey),
      ),

    findAlert: (id) =>
      queryClient
        .getQueriesData({ queryKey: COUNTRY_ALERTS_KEY })
        .flatMap(([, data]) => listItems(data) ?? [])
        .find((alert) => alert.id === id),

    /** Saves a country's alerts for offline use. Never rejects. */
    prefetchCountry: (country) =>
      queryClient.prefetchInfiniteQuery({
        ...serverCache.toQueryOptions(getCountryAlertsQuery(country)),
        staleTime: 0,
        initialPageParam: null,
        getNextPageParam: (page) => page.next,
      }),
  };
}
