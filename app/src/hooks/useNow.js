import { SECOND_MS } from "@portolan/rules/durations.js";
import { useSyncExternalStore } from "react";
import { useServices } from "./useServices";

const listeners = new Set();
let timer;

// One timer for the whole app, so that all ages change in the same render.
function subscribeToTicks(listener) {
  if (listeners.size === 0) {
    timer = setInterval(
      () => listeners.forEach((notify) => notify()),
      SECOND_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Returns the server's time as a Date, and renders again every `intervalMs`. */
export function useNow(intervalMs = 10 * SECOND_MS) {
  const { clock } = useServices();
  useSyncExternalStore(subscribeToTicks, () =>
    Math.floor(clock.now() / intervalMs),
  );
  return clock.now();
}
