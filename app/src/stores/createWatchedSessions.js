import { createStore } from "zustand/vanilla";
import { announceToStaff } from "./announceToStaff";
import { startWatchingSessions } from "./watchedSessions/startWatchingSessions";

/** `sessions` is null until loaded; `isCurrent` is false without the server. */
const INITIAL_STATE = { sessions: null, isCurrent: false, error: null };

export const getTrackQuery = (sessionId) => ({
  queryKey: ["watchedTracks", sessionId],
  path: `/sessions/${sessionId}/track`,
  isLive: true,
  // Never cached, so that the server records each opening for the traveller.
  gcTime: 0,
});

export const listStaleSessions = (sessions) =>
  sessions?.filter((session) => session.stale) ?? [];

/** A watcher's live sessions. It announces those that go stale, on any screen. */
export function createWatchedSessions(services) {
  const { events, socket, serverCache, i18n, feedback } = services;
  const store = createStore(() => INITIAL_STATE);
  let subscription = null;

  function announceStaleSessions(sessions) {
    const [{ id, traveller }] = sessions;
    const count = sessions.length;
    const name = traveller.displayName;
    const title = i18n.t("liveMap.wentStale", { count, name });
    announceToStaff(services, title, {
      id: `staleSession:${id}`,
      channel: "alerts",
      title,
      body: i18n.t("liveMap.wentStaleHint"),
      path: count === 1 ? `live-map/${id}` : "live-map",
    });
  }

  store.subscribe(({ sessions }, { sessions: previousSessions }) => {
    if (sessions === previousSessions) return;
    const staleSessions = listStaleSessions(sessions);
    feedback.setTitleCount(staleSessions.length);
    if (!previousSessions) return;

    const knownIds = new Set(
      listStaleSessions(previousSessions).map(({ id }) => id),
    );
    const newlyStaleSessions = staleSessions.filter(
      ({ id }) => !knownIds.has(id),
    );
    if (newlyStaleSessions.length > 0)
      announceStaleSessions(newlyStaleSessions);
  });

  function refreshOpenTrack({ sessionId }) {
    const { queryKey } = getTrackQuery(sessionId);
    if (serverCache.queryClient.getQueryState(queryKey))
      serverCache.refresh(queryKey);
  }
  socket.onFrame("fix.update", refreshOpenTrack);
  socket.onFrame("track.update", refreshOpenTrack);

  events.on("signedIn", ({ role }) => {
    if (role === "watcher")
      subscription = startWatchingSessions(services, store);
  });
  events.on("signedOut", () => {
    subscription?.stop();
    store.setState(INITIAL_STATE);
  });

  return { store, reload: () => subscription.reload() };
}
