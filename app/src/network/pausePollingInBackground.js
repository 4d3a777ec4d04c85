import { focusManager } from "@tanstack/react-query";

/**
 * Tells TanStack Query when the app is active. During Secure my trip iOS keeps timers
 * running in the background, where polling would cost battery and roaming data.
 */
export function pausePollingInBackground({ platform, events }) {
  focusManager.setFocused(platform.appState.isActive());
  events.on("foreground", () => focusManager.setFocused(true));
  events.on("background", () => focusManager.setFocused(false));
}
