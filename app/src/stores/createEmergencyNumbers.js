import { createStore } from "zustand/vanilla";
import { toJsonStore } from "~/db/toJsonStore";

const PREFERENCE_KEY = "emergencyCorrections";
const EMPTY_STATE = { organisation: null, corrections: [] };

export const CORRECTIONS_QUERY = {
  queryKey: ["emergencyNumbers"],
  path: "/emergency-numbers",
};

/**
 * The organisation's corrections of emergency numbers. They are stored outside
 * the user's storage, so that the emergency card still has them after a 401.
 */
export function createEmergencyNumbers({
  platform,
  api,
  session,
  socket,
  serverCache,
  events,
}) {
  const store = createStore(() => EMPTY_STATE);
  const preferences = toJsonStore(platform.preferences);
  const initialLoad = preferences
    .read(PREFERENCE_KEY)
    .then((state) => store.setState(state ?? EMPTY_STATE), console.warn);

  async function saveState(state) {
    await initialLoad;
    store.setState(state);
    await preferences.write(PREFERENCE_KEY, state).catch(console.warn);
  }

  async function refreshCorrections() {
    // After a failure the stored corrections apply until the socket next opens.
    const page = await serverCache.load(CORRECTIONS_QUERY).catch(() => null);
    const user = session.getUser();
    if (!page || !user) return;
    const { id, name } = user.organisation;
    await saveState({ organisation: { id, name }, corrections: page.items });
  }

  events.on("signedIn", async ({ orgId }) => {
    await initialLoad;
    const { organisation } = store.getState();
    if (organisation?.id === orgId) return;
    if (organisation) await saveState(EMPTY_STATE);
    if (platform.appState.isActive()) await refreshCorrections();
  });
  events.on("socketOpened", refreshCorrections);
  // Some networks never let the socket open.
  socket.store.subscribe(({ status }, previous) => {
    if (previous.status === "idle" && status === "failed") refreshCorrections();
  });
  socket.onFrame("emergencyNumbers.changed", refreshCorrections);
  session.addEndHandler(async ({ reason }) => {
    if (reason === "signOut") await saveState(EMPTY_STATE);
  });

  return {
    store,
    refreshCorrections,
    saveCorrection: (country, correction) =>
      api
        .put(`/emergency-numbers/${country}`, correction)
        .then(refreshCorrections),
    deleteCorrection: (country) =>
      api.delete(`/emergency-numbers/${country}`).then(refreshCorrections),
  };
}
