import { createSimulatedBackgroundLocation } from "./createSimulatedBackgroundLocation";
import { createSimulatedLocation } from "./createSimulatedLocation";
import { createSimulatedNetwork } from "./createSimulatedNetwork";
import { createSimulatedNotifier } from "./createSimulatedNotifier";

export const INITIAL_PHONE_STATE = {
  /** Null makes GPS requests hang. */
  position: { lat: -1.2864, lng: 36.8172, accuracyM: 12 },
  /** "undetermined", "denied", "foreground" or "always" */
  locationPermission: "always",
  isLocationEnabled: true,
  isLocationPrecise: true,
  /** "undetermined", "denied" or "granted" */
  notificationPermission: "granted",
  /** How the user answers the next permission prompt. */
  isPromptAccepted: true,
  isLocationTaskRegistered: false,
  batteryPct: 62,
  isBatterySaverOn: false,
  isAirplaneMode: false,
  isForeground: true,
  clockOffsetMs: 0,
  notifications: [],
  /** Set it to one of `notifications` to tap that notification. */
  tappedNotification: null,
  /** What the app handed to other apps: tel:, sms:, app-settings: and https: URLs. */
  openedUrls: [],
  /** The panel's own state; see panel/driving.js. */
  isPanelHidden: false,
  placeName: "Nairobi",
  isDriving: false,
  drivenDistanceM: 0,
};

// These change while the user is away, so a change ends with a return to the app.
const FIELDS_CHANGED_OUTSIDE_APP = [
  "batteryPct",
  "locationPermission",
  "isLocationEnabled",
  "isLocationPrecise",
  "notificationPermission",
  "isBatterySaverOn",
];

/**
 * Platform adapters driven by a store of INITIAL_PHONE_STATE's shape.
 * @param base the platform whose `fetch`, `openSocket` and `links` are wrapped
 */
export function createSimulatedAdapters(phone, base) {
  const getDeviceTime = () => Date.now() + phone.getState().clockOffsetMs;
  const isForeground = () => phone.getState().isForeground;
  const openUrl = async (url) =>
    phone.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));

  return {
    getDeviceTime,
    ...createSimulatedNetwork(phone, base),
    location: createSimulatedLocation(phone, getDeviceTime),
    backgroundLocation: createSimulatedBackgroundLocation(phone, getDeviceTime),
    notifier: createSimulatedNotifier(phone),
    battery: {
      getPercent: async () => phone.getState().batteryPct,
      isSaverOn: async () => phone.getState().isBatterySaverOn,
    },
    appState: {
      isActive: isForeground,
      isVisible: isForeground,
      subscribe: (listener) =>
        phone.subscribe((state, previous) => {
          const hasChanged = (key) => state[key] !== previous[key];
          if (["isForeground", ...FIELDS_CHANGED_OUTSIDE_APP].some(hasChanged))
            listener(state.isForeground);
        }),
    },
    links: {
      ...base.links,
      openUrl,
      composeSms: (text) => openUrl(`sms:?body=${encodeURIComponent(text)}`),
      openSettings: (page) => openUrl(`app-settings:${page}`),
    },
  };
}
