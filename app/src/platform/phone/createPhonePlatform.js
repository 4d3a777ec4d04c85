// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { openDatabaseAsync } from "expo-sqlite";
import Storage from "expo-sqlite/kv-store";
import { Vibration } from "react-native";
import { createCommonPlatform } from "../common/createCommonPlatform";
import { appState } from "./appState";
import { backgroundLocation } from "./backgroundLocation";
import { createNotifier } from "./createNotifier";
import { DateInput } from "./DateInput";
import { definePeriodicTask } from "./definePeriodicTask";
import { excludeDataFromBackups } from "./excludeDataFromBackups";
import { fileExchange } from "./fileExchange";
import { files } from "./files";
import { keychain } from "./keychain";
import { links } from "./links";
import { MapView } from "./map/MapView";
import { purgeTemporaryFiles } from "./purgeTemporaryFiles";

/** @returns {import("../interface").Platform} */
export const createPhonePlatform = (serverUrl) => ({
  ...createCommonPlatform(serverUrl),
  deviceKind: "phone",
  appState,
  openSocket: (url, token) =>
    new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } }),
  preferences: {
    read: (key) => Storage.getItem(key),
    write: (key, value) => Storage.setItem(key, value),
    remove: (key) => Storage.removeItem(key),
  },
  keychain,
  documentKeychain: keychain,
  openDatabase() {
    excludeDataFromBackups().catch(console.warn);
    return openDatabaseAsync("portolan.db");
  },
  files,
  fileExchange,
  purgeTemporaryFiles,
  backgroundLocation,
  notifier: createNotifier(),
  definePeriodicTask,
  playChime: () => Vibration.vibrate(),
  links,
  // Evaluated on demand: a launch for a background task needs no scene.
  loadRoutes: async () => require("~/navigation/routes"),
  MapView,
  DateInput,
});
