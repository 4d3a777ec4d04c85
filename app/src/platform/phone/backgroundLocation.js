import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";
import { toReading } from "../common/location";

/**
 * @typedef {object} BackgroundLocation
 * @property {boolean} hasOwnNotification whether the system shows `start`'s notification
 * @property {(listener: (readings: import("../interface").Reading[]) => Promise<void>) => void} defineTask
 *   call it while the entry file loads; `readings` may be empty or closer than the interval
 * @property {() => Promise<import("../interface").Permission>} getPermission the "always" permission
 * @property {() => Promise<void>} requestPermission
 * @property {() => boolean} canStart false when `start` would throw for being in the background
 * @property {(options: {intervalMs: number, title: string, body: string}) => Promise<void>} start
 *   registers the task, or replaces its options
 * @property {() => Promise<void>} stop does nothing when no task is registered
 */

// The system stores this name: renaming it unregisters the task on installed apps.
const TASK_NAME = "portolan-secure-trip";

const ANDROID_8_API_LEVEL = 26;

const isAndroid = Platform.OS === "android";

/** @type {BackgroundLocation} */
export const backgroundLocation = {
  // expo-location starts no foreground service on Android 7.
  get hasOwnNotification() {
    return isAndroid && Platform.Version >= ANDROID_8_API_LEVEL;
  },

  // iOS reports a failure as an event with `error` and no `data`.
  defineTask: (listener) =>
    defineTask(TASK_NAME, ({ data }) =>
      listener((data?.locations ?? []).map(toReading)),
    ),

  async getPermission() {
    const { status, canAskAgain } =
      await Location.getBackgroundPermissionsAsync();
    return { status, canAskAgain };
  },

  async requestPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  canStart: () => !isAndroid || AppState.currentState === "active",

  start: ({ intervalMs, title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: intervalMs,
      // With a distance filter or automatic pauses, a stationary traveller goes stale.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
