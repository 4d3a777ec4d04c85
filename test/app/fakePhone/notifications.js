import { Platform } from "react-native";
import { phoneState } from "./phoneState";

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };

export function setNotificationHandler(handler) {
  phoneState.notificationHandler = handler;
}

export async function setNotificationChannelAsync(id, channel) {
  phoneState.notificationChannels.set(id, channel);
}

export async function getPermissionsAsync() {
  const status = phoneState.notificationPermission;
  return { status, canAskAgain: status !== "denied" };
}

/** Android shows no prompt until a channel exists. */
export async function requestPermissionsAsync() {
  const canPrompt =
    Platform.OS === "ios" || phoneState.notificationChannels.size > 0;
  if (canPrompt && phoneState.notificationPermission === "undetermined") {
    phoneState.prompts.push("notifications");
    phoneState.notificationPermission = "granted";
  }
  return getPermissionsAsync();
}

/** While the app is active, only the handler can have a notification shown. */
export async function scheduleNotificationAsync(request) {
  const presentation =
    phoneState.appState === "active"
      ? await phoneState.notificationHandler?.handleNotification({ request })
      : { shouldShowList: true };
  if (
    phoneState.notificationPermission === "granted" &&
    presentation?.shouldShowList
  ) {
    phoneState.notifications.set(request.identifier, {
      ...request,
      presentation,
    });
  }
}

export async function dismissNotificationAsync(identifier) {
  phoneState.notifications.delete(identifier);
}

export const dismissAllNotificationsAsync = async () =>
  phoneState.notifications.clear();

export const getLastNotificationResponse = () =>
  phoneState.lastNotificationResponse;

export function clearLastNotificationResponse() {
  phoneState.lastNotificationResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  phoneState.notificationResponseListeners.add(listener);
}

/** Acts as the user. With no process running, only the last response records the tap. */
export function tapNotification(identifier) {
  const response = {
    notification: { request: phoneState.notifications.get(identifier) },
  };
  phoneState.notifications.delete(identifier);
  phoneState.lastNotificationResponse = response;
  phoneState.notificationResponseListeners.forEach((listener) =>
    listener(response),
  );
}
