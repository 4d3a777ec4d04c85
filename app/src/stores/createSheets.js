import { DAY_MS } from "@portolan/rules/durations.js";
import { listTripCountries } from "@portolan/rules/trips.js";
import { createCompleteListQuery } from "~/network/createCompleteListQuery";

const SHEETS_KEY = ["sheets"];
// Sheets seldom change, and travellers pay for roaming.
const PREFETCH_INTERVAL_MS = DAY_MS;

/** Prevention sheets: their offline copies, and an admin's changes. */
export function createSheets({ api, clock, socket, serverCache, events }) {
  /** A country's sheets with the general ones; every sheet when `country` is null. */
  const getQuery = (country) =>
    createCompleteListQuery(
      { api, clock },
      {
        queryKey: [...SHEETS_KEY, country],
        path: "/sheets",
        params: { country },
      },
    );

  /** Stores a country's sheets for offline use. Never rejects: the next call retries. */
  async function prefetchCountry(country) {
    const query = getQuery(country);
    const cached = serverCache.queryClient.getQueryData(query.queryKey);
    const isRecent =
      cached && clock.now() - new Date(cached.fetchedAt) < PREFETCH_INTERVAL_MS;
    if (!isRecent) await serverCache.load(query).catch(() => {});
  }

  const refreshSheets = () => serverCache.refresh(SHEETS_KEY);
  socket.onFrame("sheets.changed", refreshSheets);
  events.on("tripsChanged", (trips) =>
    trips.flatMap(listTripCountries).forEach(prefetchCountry),
  );

  return {
    getQuery,
    prefetchCountry,
    saveSheet: (sheetId, sheet) =>
      api.put(`/sheets/${sheetId}`, sheet).then(refreshSheets),
    deleteSheet: (sheetId) =>
      api.delete(`/sheets/${sheetId}`).then(refreshSheets),
    setSheetHidden: (sheetId, hidden) =>
      api.put(`/sheets/${sheetId}/visibility`, { hidden }).then(refreshSheets),
  };
}
