import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "./useServices";

/**
 * Calls `refresh` on focus, on each return to the app and every `intervalMs`,
 * while the screen is in front.
 * @param {() => Promise<unknown>} refresh must keep its identity between renders
 */
export function useForegroundPolling(refresh, intervalMs) {
  const { events, platform } = useServices();
  useFocusEffect(
    useCallback(() => {
      function refreshWhenActive() {
        if (platform.appState.isActive()) refresh().catch(console.warn);
      }
      refreshWhenActive();
      const timer = setInterval(refreshWhenActive, intervalMs);
      events.on("foreground", refreshWhenActive);
      return () => {
        clearInterval(timer);
        events.off("foreground", refreshWhenActive);
      };
    }, [refresh, intervalMs, events, platform]),
  );
}
