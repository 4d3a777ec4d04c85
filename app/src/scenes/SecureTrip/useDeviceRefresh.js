import { SECOND_MS } from "@portolan/rules/durations.js";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "~/hooks/useServices";

// Android's quick settings switch location and battery saver with no event.
const REFRESH_INTERVAL_MS = 3 * SECOND_MS;

/** Keeps the tracker's `device` state current while the screen is in front. */
export function useDeviceRefresh() {
  const { tracker, events, platform } = useServices();
  useFocusEffect(
    useCallback(() => {
      function refreshWhenActive() {
        if (platform.appState.isActive())
          tracker.refreshDevice().catch(console.warn);
      }
      refreshWhenActive();
      const timer = setInterval(refreshWhenActive, REFRESH_INTERVAL_MS);
      events.on("foreground", refreshWhenActive);
      return () => {
        clearInterval(timer);
        events.off("foreground", refreshWhenActive);
      };
    }, [tracker, events, platform]),
  );
}
