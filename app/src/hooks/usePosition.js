import { MINUTE_MS } from "@portolan/rules/durations.js";
import { useStore } from "zustand";
import { useForegroundPolling } from "./useForegroundPolling";
import { useServices } from "./useServices";

/**
 * The device's position, kept fresh while the screen is in front. It never prompts.
 * @param {(state: object) => unknown} [select] narrows the result, to render less often
 * @returns {{position: object|null, permission: object|null, isLocating: boolean}}
 */
export function usePosition(select) {
  const { position } = useServices();
  useForegroundPolling(position.refresh, MINUTE_MS);

  return useStore(position.store, select);
}
