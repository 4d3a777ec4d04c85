import { shallow } from "zustand/vanilla/shallow";
import { createStore } from "zustand/vanilla";
import { resolveWithin } from "~/concurrency/resolveWithin";

export const GPS_TIMEOUT_MS = 8000;

/**
 * @typedef {object} Position
 * @property {number} lat
 * @property {number} lng
 * @property {number|null} accuracyM
 * @property {string} recordedAt on the server's clock
 */

/** The device's newest position, and the foreground location permission. */
export function createPosition({
  platform: { location, appState },
  clock,
  events,
  runPermissionPrompt,
}) {
  const store = createStore(() => ({
    permission: null,
    position: null,
    isLocating: false,
  }));
  let pendingRefresh = null;

  // An equal value would render every scene that shows the position again.
  function setWhenChanged(key, value) {
    if (!shallow(store.getState()[key], value))
      store.setState({ [key]: value });
  }

  /**
   * Converts a device reading, and keeps it when it is the newest.
   * @returns {Position}
   */
  function addReading({ deviceTime, ...coordinates }) {
    const recordedAt = clock.fromDeviceTime(deviceTime).toISOString();
    const position = { ...coordinates, recordedAt };
    const previous = store.getState().position;
    // A clock correction can leave the previous position in the future.
    const isSuperseded =
      previous?.recordedAt > recordedAt &&
      new Date(previous.recordedAt) <= clock.now();
    if (!isSuperseded) setWhenChanged("position", position);
    return position;
  }

  async function refreshPermission() {
    const permission = await location.getPermission();
    setWhenChanged("permission", permission);
    if (permission.status !== "granted") setWhenChanged("position", null);
    return permission;
  }

  async function readDevicePosition() {
    if ((await refreshPermission()).status !== "granted") return;
    const lastReading = await location.getLastReading();
    if (lastReading) addReading(lastReading);
    addReading(await location.getCurrentReading());
  }

  async function locateDevice() {
    store.setState({ isLocating: true });
    await resolveWithin(readDevicePosition(), GPS_TIMEOUT_MS);
    pendingRefresh = null;
    store.setState({ isLocating: false });
    return store.getState().position;
  }

  /**
   * Asks for a fresh position without prompting. Never rejects.
   * @returns {Promise<Position|null>} the last known position after GPS_TIMEOUT_MS
   */
  function refresh() {
    pendingRefresh ??= locateDevice();
    return pendingRefresh;
  }

  // Warmed up at launch, so that a call for help has a position to send at once.
  events.on("signedIn", ({ role }) => {
    if (role === "traveller" && appState.isActive()) refresh();
  });

  return {
    store,
    addReading,
    refresh,
    refreshPermission,

    async requestPermission() {
      await runPermissionPrompt(location.requestPermission);
      refresh();
      return refreshPermission();
    },
  };
}
