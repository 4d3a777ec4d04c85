import { SECOND_MS } from "@portolan/rules/durations.js";
import { fetchAllItems } from "~/network/fetchAllItems";
import { createSessionCollection } from "./createSessionCollection";

// Frames reach the store in batches, so that many fixes cost one render.
const PUBLISH_INTERVAL_MS = 500;
const POLL_INTERVAL_MS = 8 * SECOND_MS;
// Longer than the socket's heartbeat. Exceeded after the device has slept.
const CONTACT_TIMEOUT_MS = 35 * SECOND_MS;

/**
 * Keeps `store` current from frames, or by polling while the socket is down.
 * @returns {{reload: () => Promise<void>, stop: () => void}}
 */
export function startWatchingSessions({ api, clock, events, socket }, store) {
  const collection = createSessionCollection();
  let activeLoad = null;
  let loadStartTime = null;
  let contactTime = null;
  let error = null;

  const isCurrent = () =>
    !error &&
    contactTime !== null &&
    clock.now() - contactTime < CONTACT_TIMEOUT_MS;

  function publishState() {
    // Without a connection, a traveller's silence may be our own.
    if (isCurrent()) collection.updateStaleFlags(clock.now().getTime());
    store.setState(({ sessions }) => ({
      sessions: contactTime && collection.listSessions(sessions),
      isCurrent: isCurrent(),
      error,
    }));
  }

  async function reload() {
    const load = { changedIds: new Set() };
    activeLoad = load;
    loadStartTime = clock.now();
    const [result] = await Promise.allSettled([
      fetchAllItems(api, "/sessions"),
    ]);
    if (activeLoad !== load) return;

    activeLoad = null;
    error = result.reason ?? null;
    if (!error) {
      collection.applySnapshot(result.value, load.changedIds);
      contactTime = clock.now();
    }
    publishState();
  }

  function handleTick() {
    const isReceivingFrames =
      isCurrent() && socket.store.getState().status === "open";
    const isPollDue = clock.now() - loadStartTime >= POLL_INTERVAL_MS;
    if (!isReceivingFrames && isPollDue && !activeLoad) reload();
    publishState();
  }

  function recordContact() {
    if (isCurrent()) contactTime = clock.now();
  }

  const recordChange = ({ id }) => activeLoad?.changedIds.add(id);
  const unsubscribeFunctions = [
    socket.onFrame("fix.update", collection.addFix),
    socket.onFrame("session.update", collection.setSession),
    socket.onFrame("session.remove", collection.removeSession),
    socket.onFrame("session.update", recordChange),
    socket.onFrame("session.remove", recordChange),
    socket.onFrame("fix.update", recordContact),
    socket.onFrame("pong", recordContact),
  ];
  events.on("socketOpened", reload);
  events.on("networkLost", reload);
  const timer = setInterval(handleTick, PUBLISH_INTERVAL_MS);
  reload();

  return {
    reload,
    stop() {
      activeLoad = null;
      clearInterval(timer);
      events.off("socketOpened", reload);
      events.off("networkLost", reload);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    },
  };
}
