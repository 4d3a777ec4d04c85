/** @returns {import("~/platform/interface").Location} */
export function createSimulatedLocation(phone, getDeviceTime) {
  let lastReading = null;

  return {
    async getPermission() {
      const { locationPermission, isLocationPrecise, isLocationEnabled } =
        phone.getState();
      const isGranted = ["foreground", "always"].includes(locationPermission);
      return {
        status: isGranted ? "granted" : locationPermission,
        canAskAgain: locationPermission !== "denied",
        isPrecise: isLocationPrecise,
        isEnabled: isLocationEnabled,
      };
    },

    async requestPermission() {
      if (phone.getState().locationPermission === "undetermined") {
        phone.setState({ locationPermission: "foreground" });
      }
    },

    getLastReading: async () => lastReading,

    async getCurrentReading() {
      const { position, isLocationEnabled } = phone.getState();
      if (!isLocationEnabled) throw new Error("Location services are disabled");
      if (!position) return new Promise(() => {});
      lastReading = { ...position, deviceTime: getDeviceTime() };
      return lastReading;
    },
  };
}
