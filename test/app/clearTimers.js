/** Drops every fake timer, as killing the app does. `jest.clearAllTimers` alone also rewinds the clock. */
export function clearTimers() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}
