import * as Linking from "expo-linking";
import { sendSMSAsync } from "expo-sms";
import { Platform } from "react-native";

const ANDROID_SETTINGS_ACTIONS = {
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
  batterySaver: "android.settings.BATTERY_SAVER_SETTINGS",
};

/** @type {import("../interface").Links} */
export const links = {
  openUrl: (url) => Linking.openURL(url),
  getMapUrl: ({ lat, lng }) =>
    Platform.OS === "ios"
      ? `https://maps.apple.com/?ll=${lat},${lng}&q=${lat},${lng}`
      : `geo:${lat},${lng}?q=${lat},${lng}`,
  // A geo: link lets Android offer any installed maps app, offline ones too.
  getDirectionsUrl: (point) =>
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${point.lat},${point.lng}`
      : links.getMapUrl(point),
  composeSms: (text) => sendSMSAsync([], text),
  // iOS lets an app open no settings page but its own.
  openSettings: (page) =>
    Platform.OS === "android" && page in ANDROID_SETTINGS_ACTIONS
      ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
      : Linking.openSettings(),
};
