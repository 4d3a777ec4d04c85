import { AppState } from "react-native";

// iOS is "inactive" under a permission prompt, while the app is still on screen.
export const appState = {
  isActive: () => ["active", "inactive"].includes(AppState.currentState),
  isVisible: () => AppState.currentState === "active",
  subscribe: (listener) =>
    AppState.addEventListener("change", (state) => {
      if (state !== "inactive") listener(state === "active");
    }),
};
