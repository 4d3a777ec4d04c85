/** A clock that runs at the normal rate and can be moved. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setTime(timestamp) {
      offsetMs = new Date(timestamp) - Date.now();
    },
  };
}
