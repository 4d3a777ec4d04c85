import * as ImagePicker from "expo-image-picker";

const OPTIONS = { mediaTypes: ["images"], quality: 1 };

const getUri = (result) => result?.assets?.[0].uri ?? null;

/**
 * Opens the system's camera or photo library. Android may kill the app meanwhile,
 * so save any draft first and call getPendingImage at the next launch.
 * @param {"camera"|"library"} source the camera needs its permission first
 * @returns {Promise<string|null>} a temporary file for encodeImage, or null when cancelled
 */
export async function pickImage(source) {
  return getUri(
    source === "camera"
      ? await ImagePicker.launchCameraAsync(OPTIONS)
      : await ImagePicker.launchImageLibraryAsync(OPTIONS),
  );
}

/** Returns the image that was picked while Android had killed the app, or null. */
export const getPendingImage = async () =>
  getUri(await ImagePicker.getPendingResultAsync());
