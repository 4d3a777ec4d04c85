import { MINUTE_MS } from "@portolan/rules/durations.js";

/** Runs the timers due within `durationMs`, and every promise that they settle. */
export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

export const advanceMinutes = (minutes) => advanceTime(minutes * MINUTE_MS);

/** Wraps `action` so that it resolves after the work that it triggers. */
export const withSettling =
  (action) =>
  async (...args) => {
    await action(...args);
    await advanceTime();
  };

/** Drops every fake timer, as killing the app does. `jest.clearAllTimers` alone also rewinds the clock. */
export function clearTimers() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}
