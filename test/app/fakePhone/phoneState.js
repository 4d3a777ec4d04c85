/** What lives in the app's process, and is lost when the system kills it. */
const createProcessState = () => ({
  executorsByTaskName: new Map(),
  appStateListeners: new Set(),
  notificationHandler: null,
  notificationResponseListeners: new Set(),
});

const createSystemState = () => ({
  androidApiLevel: 35,
  appState: "active",
  /** Null makes `getCurrentPositionAsync` hang. */
  coords: { latitude: -1.2864, longitude: 36.8172, accuracy: 12 },
  lastKnownLocation: null,
  /** "undetermined", "denied", "once", "foreground" or "always" */
  locationPermission: "always",
  /** The most that the user grants at a prompt, as a `locationPermission`. */
  locationPromptAnswer: "always",
  wasBackgroundRequested: false,
  isLocationEnabled: true,
  isLocationPrecise: true,
  optionsByTaskName: new Map(),
  periodicTaskNames: new Set(),
  /** From 0 to 1, or -1 when unknown. */
  batteryLevel: 0.62,
  isLowPowerMode: false,
  /** "unlocked", "locked" or "beforeFirstUnlock" */
  lockState: "unlocked",
  keychain: new Map(),
  preferences: new Map(),
  database: null,
  /** iOS moves the container at each update of the app. */
  containerUri: "file:///containers/first",
  /** `{bytes, lastModified}`, or null for a directory, by path in the container. */
  fileEntries: new Map(),
  pathsExcludedFromBackup: new Set(),
  notificationPermission: "granted",
  notificationChannels: new Map(),
  notifications: new Map(),
  lastNotificationResponse: null,
  /** The permission prompts that the user saw, in order. */
  prompts: [],
});

/** The state behind every fake native module. Tests read and assign its fields. */
export const phoneState = { ...createSystemState(), ...createProcessState() };

export const resetPhone = (overrides) =>
  Object.assign(
    phoneState,
    createSystemState(),
    createProcessState(),
    overrides,
  );

export const killProcess = () =>
  Object.assign(phoneState, createProcessState());

export function setAppState(appState) {
  phoneState.appState = appState;
  phoneState.appStateListeners.forEach((listener) => listener(appState));
}
