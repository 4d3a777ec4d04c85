import { MINUTE_MS } from "@portolan/rules/durations.js";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useServices } from "./useServices";

/**
 * The device's position, kept fresh while the screen is in front. It never prompts.
 * @returns {{position: object|null, permission: object|null, isLocating: boolean}}
 */
export function usePosition() {
  const { position, events, platform } = useServices();

  useFocusEffect(
    useCallback(() => {
      function refreshWhenActive() {
        if (platform.appState.isActive()) position.refresh();
      }
      refreshWhenActive();
      const timer = setInterval(refreshWhenActive, MINUTE_MS);
      events.on("foreground", refreshWhenActive);
      return () => {
        clearInterval(timer);
        events.off("foreground", refreshWhenActive);
      };
    }, [position, events, platform]),
  );

  return useStore(position.store);
}
