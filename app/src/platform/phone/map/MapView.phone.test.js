import { Platform } from "react-native";
import { MapView } from "./MapView";
import { NativeMap } from "./NativeMap";

jest.mock("react-native-maps", () => ({}));
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { hasAndroidMapsKey: false } },
}));

test("without a Google Maps key, only iOS has a map", () => {
  expect(MapView).toBe(Platform.OS === "ios" ? NativeMap : null);
});
