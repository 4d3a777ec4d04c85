import * as Location from "expo-location";

/** @returns {import("../interface").Reading} */
export const toReading = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  deviceTime: Math.round(timestamp),
});

/** @type {import("../interface").Location} */
export const location = {
  async getPermission() {
    const { status, canAskAgain, ios, android } =
      await Location.getForegroundPermissionsAsync();
    return {
      status,
      canAskAgain,
      isPrecise: ios?.accuracy !== "reduced" && android?.accuracy !== "coarse",
      isEnabled: await Location.hasServicesEnabledAsync(),
    };
  },

  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async getLastReading() {
    const position = await Location.getLastKnownPositionAsync();
    return position && toReading(position);
  },

  getCurrentReading: async () =>
    toReading(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
        // In browsers the default accepts a cached position of any age.
        maximumAge: 0,
      }),
    ),
};
