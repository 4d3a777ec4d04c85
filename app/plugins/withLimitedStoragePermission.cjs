const { withAndroidManifest } = require("expo/config-plugins");

const PERMISSION_NAME = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9_API_LEVEL = "28";

function limitPermission(config) {
  const permission = config.modResults.manifest["uses-permission"].find(
    ({ $ }) => $["android:name"] === PERMISSION_NAME,
  );
  permission.$["android:maxSdkVersion"] = ANDROID_9_API_LEVEL;
  return config;
}

/** Expo declares the permission up to Android 12. Only expo-image-picker's camera needs it, up to Android 9. */
module.exports = function withLimitedStoragePermission(config) {
  return withAndroidManifest(config, limitPermission);
};
