import { isLocationAllowed, takeReading } from "./createSimulatedLocation";

/**
 * Calls the task whenever the position or the clock changes, ignoring the interval
 * as iOS does, and cannot start from the background as on Android.
 * @returns {import("~/platform/phone/backgroundLocation").BackgroundLocation}
 */
export function createSimulatedBackgroundLocation(phone, getDeviceTime) {
  const canStart = () => phone.getState().isForeground;

  return {
    hasOwnNotification: false,
    canStart,

    defineTask: (listener) =>
      phone.subscribe((state, previous) => {
        const hasChanged =
          state.position !== previous.position ||
          state.clockOffsetMs !== previous.clockOffsetMs;
        const hasSignal =
          state.position && state.isLocationEnabled && isLocationAllowed(state);
        if (state.isLocationTaskRegistered && hasChanged && hasSignal) {
          listener([takeReading(state, getDeviceTime())]);
        }
      }),

    async getPermission() {
      const { locationPermission } = phone.getState();
      const status =
        { always: "granted", denied: "denied" }[locationPermission] ??
        "undetermined";
      return { status, canAskAgain: status !== "denied" };
    },

    async requestPermission() {
      const { locationPermission, isPromptAccepted } = phone.getState();
      if (locationPermission === "foreground" && isPromptAccepted) {
        phone.setState({ locationPermission: "always" });
      }
    },

    async start() {
      if (!canStart() || !isLocationAllowed(phone.getState())) {
        throw new Error(
          "The location task needs the foreground and the location permission",
        );
      }
      phone.setState({ isLocationTaskRegistered: true });
    },
    stop: async () => phone.setState({ isLocationTaskRegistered: false }),
  };
}
