const palette = require("open-color/open-color.json");
const permissionTexts = require("./locales/en.json").ios;
const { version } = require("./package.json");

const {
  PORTOLAN_SERVER_URL: serverUrl,
  PORTOLAN_APP_ID: applicationId = "app.portolan",
  GOOGLE_MAPS_ANDROID_KEY: androidGoogleMapsApiKey,
} = process.env;

if (serverUrl && !serverUrl.startsWith("https://")) {
  throw new Error(`PORTOLAN_SERVER_URL must be an https URL, got ${serverUrl}`);
}

const brandColor = palette.blue[9];

module.exports = {
  name: "Portolan",
  slug: "portolan",
  scheme: "portolan",
  version,
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./locales/en.json", fr: "./locales/fr.json" },
  experiments: { baseUrl: "/app" },
  extra: { serverUrl, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  web: { favicon: "./assets/favicon.png", themeColor: brandColor },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: brandColor,
    },
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "./plugins/withLimitedStoragePermission.cjs",
    "./plugins/withoutDeviceTransfer.cjs",
    "expo-background-task",
    "expo-sqlite",
    ["expo-localization", { supportedLocales: ["en", "fr"] }],
    [
      "expo-secure-store",
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/adaptive-icon.png",
        imageWidth: 240,
        backgroundColor: brandColor,
      },
    ],
    ["expo-notifications", { icon: "./assets/mark.png", color: brandColor }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          permissionTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey }],
  ],
};
