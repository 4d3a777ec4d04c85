import { Platform } from "react-native";
import { phoneState } from "./phoneState";

export const Accuracy = { Balanced: 3, High: 4 };

const isIos = Platform.OS === "ios";

function getForegroundStatus() {
  const { locationPermission, isLocationEnabled } = phoneState;
  if (isIos && !isLocationEnabled) return "denied";
  const isGranted = ["once", "foreground", "always"].includes(
    locationPermission,
  );
  return isGranted ? "granted" : locationPermission;
}

function getBackgroundStatus() {
  if (getForegroundStatus() !== "granted") return getForegroundStatus();
  if (phoneState.locationPermission === "always") return "granted";
  return phoneState.wasBackgroundRequested ? "denied" : "undetermined";
}

function toPermissionResponse(status) {
  const { isLocationPrecise } = phoneState;
  const details = isIos
    ? { ios: { accuracy: isLocationPrecise ? "full" : "reduced" } }
    : { android: { accuracy: isLocationPrecise ? "fine" : "coarse" } };
  return { status, canAskAgain: status !== "denied", ...details };
}

function requireForegroundPermission() {
  if (getForegroundStatus() !== "granted")
    throw new Error("Not authorized to use location services");
}

/** A location at the phone's coordinates. iOS timestamps are fractional. */
export const createLocation = (timestamp = Date.now()) => ({
  coords: phoneState.coords,
  timestamp: isIos ? timestamp + 0.37 : timestamp,
});

export const hasServicesEnabledAsync = async () => phoneState.isLocationEnabled;
export const getForegroundPermissionsAsync = async () =>
  toPermissionResponse(getForegroundStatus());
export const getBackgroundPermissionsAsync = async () =>
  toPermissionResponse(getBackgroundStatus());

export async function requestForegroundPermissionsAsync() {
  if (getForegroundStatus() === "undetermined") {
    const answer = phoneState.locationPromptAnswer;
    phoneState.prompts.push("foreground");
    phoneState.locationPermission = answer === "always" ? "foreground" : answer;
  }
  return getForegroundPermissionsAsync();
}

/** After "Allow once", iOS resolves to denied with no prompt. */
export async function requestBackgroundPermissionsAsync() {
  const isSilent = isIos && phoneState.locationPermission === "once";
  if (
    getForegroundStatus() === "granted" &&
    getBackgroundStatus() === "undetermined" &&
    !isSilent
  ) {
    phoneState.prompts.push("background");
    phoneState.locationPermission = phoneState.locationPromptAnswer;
  }
  phoneState.wasBackgroundRequested = true;
  return getBackgroundPermissionsAsync();
}

export async function getLastKnownPositionAsync() {
  requireForegroundPermission();
  return phoneState.lastKnownLocation;
}

export async function getCurrentPositionAsync() {
  requireForegroundPermission();
  if (!phoneState.isLocationEnabled)
    throw new Error("Current location is unavailable");
  return phoneState.coords ? createLocation() : new Promise(() => {});
}

/** Needs only the foreground permission, and on Android succeeds with location switched off. */
export async function startLocationUpdatesAsync(taskName, options) {
  requireForegroundPermission();
  if (!isIos && options.foregroundService && phoneState.appState !== "active") {
    throw new Error("Foreground service cannot be started from the background");
  }
  phoneState.optionsByTaskName.set(taskName, options);
}

export const hasStartedLocationUpdatesAsync = async (taskName) =>
  phoneState.optionsByTaskName.has(taskName);

export async function stopLocationUpdatesAsync(taskName) {
  if (!phoneState.optionsByTaskName.delete(taskName))
    throw new Error(`Task ${taskName} not found`);
}
