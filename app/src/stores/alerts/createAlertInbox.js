import pLimit from "p-limit";
import { mergeAlert } from "./mergeAlert";

/** Storage key of the last `GET /alerts/inbox` reply, with its `fetchedAt`. */
export const INBOX_KEY = "alerts.inbox";
export const EMPTY_INBOX = { items: [], countries: [], fetchedAt: null };

/** Whether `item` was published before the user joined its country's audience. */
function predatesAudience(item, previousInbox) {
  if (!previousInbox.fetchedAt) return true;
  return (
    !previousInbox.countries.includes(item.country) &&
    item.publishedAt < previousInbox.fetchedAt
  );
}

/** The current alerts whose audience includes the user, kept readable offline. */
export function createAlertInbox(
  { api, storage, clock },
  { cache, alertNotifications },
) {
  const runExclusively = pLimit(1);
  let queuedLoad;

  const getInbox = () => storage.get(INBOX_KEY) ?? EMPTY_INBOX;

  const isCached = ({ id, country, correctedAt }) =>
    cache
      .listCountryAlerts(country)
      ?.some((alert) => alert.id === id && alert.correctedAt === correctedAt);

  /** Downloads only the lists that changed, since travellers pay for roaming. */
  async function refreshChangedCountries(inbox, endedItems) {
    const changedItems = [
      ...inbox.items.filter((item) => !isCached(item)),
      ...endedItems,
    ];
    const countries = new Set([
      ...changedItems.map((item) => item.country),
      ...inbox.countries.filter((country) => !cache.listCountryAlerts(country)),
    ]);
    await Promise.all([...countries].map(cache.prefetchCountry));
  }

  async function loadInbox() {
    const fetchedAt = clock.now().toISOString();
    // The socket's next failure or opening tries again.
    const inbox = await api.get("/alerts/inbox").catch(() => null);
    if (!inbox?.countries) return;

    const previousInbox = getInbox();
    const endedItems = previousInbox.items.filter(
      ({ id }) => !inbox.items.some((item) => item.id === id),
    );
    await Promise.all([
      alertNotifications.suppress(
        inbox.items.filter((item) => predatesAudience(item, previousInbox)),
      ),
      alertNotifications.dismiss(endedItems),
      storage.set(INBOX_KEY, { ...inbox, fetchedAt }),
      refreshChangedCountries(inbox, endedItems),
    ]);
  }

  /** Never rejects. Calls made during a request share the next one. */
  function refresh() {
    if (runExclusively.pendingCount === 0)
      queuedLoad = runExclusively(loadInbox);
    return queuedLoad;
  }

  function applyAlert({ title, body, translation, ...item }) {
    const inbox = getInbox();
    if (!inbox.countries.includes(item.country)) return;
    storage.set(INBOX_KEY, { ...inbox, items: mergeAlert(inbox.items, item) });
    // A reply in flight may predate the alert, and would overwrite it.
    if (runExclusively.activeCount > 0) refresh();
  }

  return { getInbox, refresh, applyAlert };
}
