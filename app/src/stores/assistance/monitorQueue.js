import { MINUTE_MS } from "@portolan/rules/durations.js";
import { QueryObserver } from "@tanstack/react-query";
import { CASE_COUNTS_QUERY } from "./caseQueries";

const STORAGE_KEY = "announcedQueue";
const NOTIFICATION_ID = "caseQueue";
const EMPTY_QUEUE = { open: 0, lastQueuedAt: null };

/** Announces open cases to an operator, on any screen: chime, tab title and notification. */
export function monitorQueue({
  platform,
  session,
  storage,
  serverCache,
  notifications,
  feedback,
  i18n,
  events,
  lifecycle,
}) {
  const isOperator = () => session.getUser()?.role === "operator";
  let stopObserving;

  async function announceQueue({ open, lastQueuedAt }) {
    const previous = storage.get(STORAGE_KEY) ?? EMPTY_QUEUE;
    feedback.setTitleCount(open);
    await storage.set(STORAGE_KEY, { open, lastQueuedAt });
    if (open === 0) return notifications.dismiss(NOTIFICATION_ID);

    // The count alone would miss a case that opens as another is taken.
    const hasNewCase =
      open > previous.open || lastQueuedAt > previous.lastQueuedAt;
    if (!hasNewCase) return;
    platform.playChime();
    if (platform.appState.isVisible()) return;
    await notifications.show({
      id: NOTIFICATION_ID,
      channel: "assistance",
      title: i18n.t("assistance.notification.newCase"),
      body: i18n.t("assistance.notification.openCases", { count: open }),
      path: "cases",
    });
  }

  function observeCounts() {
    const options = serverCache.toQueryOptions({
      ...CASE_COUNTS_QUERY,
      // Frames refresh the counts; this recovers from a refresh that failed.
      refetchInterval: MINUTE_MS,
      notifyOnChangeProps: ["data"],
    });
    return new QueryObserver(serverCache.queryClient, options).subscribe(
      ({ data }) => data && announceQueue(data),
    );
  }

  events.on("signedIn", () => {
    stopObserving = isOperator() ? observeCounts() : null;
  });
  events.on("signedOut", () => stopObserving?.());
  events.on("socketFailed", () =>
    serverCache.refresh(CASE_COUNTS_QUERY.queryKey),
  );
  lifecycle.addPeriodicTask(async () => {
    if (isOperator()) {
      await announceQueue(await serverCache.load(CASE_COUNTS_QUERY));
    }
  });
}
