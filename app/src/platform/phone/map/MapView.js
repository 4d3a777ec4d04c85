import Constants from "expo-constants";
import { Platform } from "react-native";
import { NativeMap } from "./NativeMap";

// Google Maps crashes the app when it is mounted without an API key.
const canMountMap =
  Platform.OS !== "android" || Constants.expoConfig.extra.hasAndroidMapsKey;

export const MapView = canMountMap ? NativeMap : null;
