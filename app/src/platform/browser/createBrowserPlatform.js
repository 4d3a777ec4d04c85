import { lazy } from "react";
import { enableScreens } from "react-native-screens";
import { createCommonPlatform } from "../common/createCommonPlatform";
import { appState } from "./appState";
import { createNotifier } from "./createNotifier";
import { createWebStorageStore } from "./createWebStorageStore";
import { DateInput } from "./DateInput";
import { fileExchange } from "./fileExchange";
import { files } from "./files";
import { links } from "./links";
import { openDatabase } from "./openDatabase";
import { playChime } from "./playChime";
import { preventUnload } from "./preventUnload";

const loadDeferredModules = () => import("./deferredModules");

// A scene that shows a map came in the same download, so this cannot fail.
const MapView = lazy(async () => ({
  default: (await loadDeferredModules()).MapView,
}));

/** @returns {import("../interface").Platform} */
export function createBrowserPlatform() {
  // Takes inactive tabs out of the layout, and so out of the keyboard's order.
  enableScreens();
  const tabStore = createWebStorageStore(sessionStorage);

  return {
    ...createCommonPlatform(window.location.origin),
    deviceKind: "browser",
    appState,
    openSocket: (url, token) => new WebSocket(url, ["bearer", token]),
    preferences: tabStore,
    keychain: tabStore,
    documentKeychain: null,
    openDatabase,
    files,
    fileExchange,
    backgroundLocation: null,
    notifier: createNotifier(),
    definePeriodicTask: null,
    playChime,
    links,
    preventUnload,
    loadRoutes: loadDeferredModules,
    MapView,
    DateInput,
    setDocumentLanguage(language) {
      document.documentElement.lang = language;
    },
  };
}
