const APPROXIMATE_ACCURACY_M = 3000;

export const isLocationAllowed = ({ locationPermission }) =>
  ["foreground", "always"].includes(locationPermission);

/** @returns {import("~/platform/interface").Reading} */
export const takeReading = ({ position, isLocationPrecise }, deviceTime) => ({
  lat: position.lat,
  lng: position.lng,
  accuracyM: isLocationPrecise
    ? (position.accuracyM ?? null)
    : APPROXIMATE_ACCURACY_M,
  deviceTime,
});

/** @returns {import("~/platform/interface").Location} */
export function createSimulatedLocation(phone, getDeviceTime) {
  let lastReading = null;

  return {
    async getPermission() {
      const { locationPermission, isLocationPrecise, isLocationEnabled } =
        phone.getState();
      const isGranted = isLocationAllowed(phone.getState());
      return {
        status: isGranted ? "granted" : locationPermission,
        canAskAgain: locationPermission !== "denied",
        isPrecise: isLocationPrecise,
        isEnabled: isLocationEnabled,
      };
    },

    async requestPermission() {
      const { locationPermission, isPromptAccepted } = phone.getState();
      if (locationPermission === "undetermined") {
        phone.setState({
          locationPermission: isPromptAccepted ? "foreground" : "denied",
        });
      }
    },

    getLastReading: async () => lastReading,

    async getCurrentReading() {
      const { position, isLocationEnabled } = phone.getState();
      if (!isLocationEnabled) throw new Error("Location services are disabled");
      if (!position) return new Promise(() => {});
      lastReading = takeReading(phone.getState(), getDeviceTime());
      return lastReading;
    },
  };
}
