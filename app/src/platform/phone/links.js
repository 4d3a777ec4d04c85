import * as Linking from "expo-linking";
import { sendSMSAsync } from "expo-sms";
import { Platform } from "react-native";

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
  openSettings: () => Linking.openSettings(),
};
