// Import this file before any app module. Its fakes read and write `phoneState`.
import "react-native-gesture-handler/jestSetup";
import { AppState, Platform } from "react-native";
import { openSqlite as mockOpenSqlite } from "../createTestDevice";
import { phoneState as mockPhoneState } from "./phoneState";

jest.mock("@dr.pogodin/react-native-fs", () => require("./reactNativeFs"));
jest.mock("expo-background-task", () => require("./backgroundTask"));
jest.mock("expo-battery", () => require("./battery"));
jest.mock("expo-file-system", () => require("./fileSystem"));
jest.mock("expo-location", () => require("./location"));
jest.mock("expo-notifications", () => require("./notifications"));
jest.mock("expo-secure-store", () => require("./secureStore"));
jest.mock("expo-task-manager", () => require("./taskManager"));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    expoConfig: {
      version: "1.0.0",
      scheme: "portolan",
      extra: { serverUrl: "https://portolan.test", hasAndroidMapsKey: true },
    },
  },
}));
jest.mock("expo-crypto", () => ({
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
}));
jest.mock("~/platform/common/cipher", () => ({
  cipher: require("../nodeCipher").nodeCipher,
}));
jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/Documents/SQLite",
  openDatabaseAsync: async () => (mockPhoneState.database ??= mockOpenSqlite()),
}));
jest.mock("expo-sqlite/kv-store", () => ({
  getItem: async (key) => mockPhoneState.preferences.get(key) ?? null,
  setItem: async (key, value) =>
    void mockPhoneState.preferences.set(key, value),
  removeItem: async (key) => void mockPhoneState.preferences.delete(key),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-maps", () => require("./maps"));

if (Platform.OS === "android") {
  Object.defineProperty(Platform, "Version", {
    get: () => mockPhoneState.androidApiLevel,
  });
}
Object.defineProperty(AppState, "currentState", {
  get: () => mockPhoneState.appState,
});
AppState.addEventListener = (type, listener) => {
  mockPhoneState.appStateListeners.add(listener);
  return { remove: () => mockPhoneState.appStateListeners.delete(listener) };
};
