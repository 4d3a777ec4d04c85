import { MINUTE_MS } from "@portolan/rules/durations.js";
import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { useForegroundPolling } from "./useForegroundPolling";
import { useServices } from "./useServices";

const subscribeToNothing = () => () => {};

/**
 * The device's position, kept fresh while the screen is in front. It never prompts.
 * @param {(state: object) => unknown} [select] narrows the result, to render less often
 * @returns {{position: object|null, permission: object|null, isLocating: boolean}}
 */
export function usePosition(select = (state) => state) {
  const { store, refresh } = useServices().position;
  useForegroundPolling(refresh, MINUTE_MS);

  // A covered screen catches up when it is shown again.
  const subscribe = useIsFocused() ? store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
