import Constants from "expo-constants";
import { getRandomValues } from "expo-crypto";
import { getLocales } from "expo-localization";
import uuid from "react-native-uuid";
import { battery } from "./battery";
import { cipher } from "./cipher";
import { createConnectivity } from "./createConnectivity";
import { location } from "./location";

/** The adapters whose libraries behave the same on phones and in browsers. */
export const createCommonPlatform = (serverUrl) => ({
  serverUrl,
  appVersion: Constants.expoConfig.version,
  getDeviceLanguages: () => getLocales().map((locale) => locale.languageCode),
  getDeviceTime: () => Date.now(),
  // The library's own generator is Math.random.
  createId: () => uuid.v4({ random: [...getRandomValues(new Uint8Array(16))] }),
  fetch: (url, options) => fetch(url, options),
  connectivity: createConnectivity(serverUrl),
  location,
  battery,
  cipher,
  pushGateway: null,
});
