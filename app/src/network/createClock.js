import { SECOND_MS } from "@portolan/rules/durations.js";

const OFFSET_KEY = "clockOffsetMs";

/** The server's time, kept as an offset from the device's clock. */
export function createClock({ platform }) {
  let offsetMs = 0;

  /** Converts a device timestamp. Apply it once, when the time is recorded. */
  const fromDeviceTime = (deviceTime) => new Date(deviceTime + offsetMs);

  return {
    fromDeviceTime,
    now: () => fromDeviceTime(platform.getDeviceTime()),

    async load() {
      offsetMs = Number(await platform.preferences.read(OFFSET_KEY));
    },

    /**
     * Corrects the offset from a reply's Date header, which was written between
     * `requestTime` and now and is truncated to the second. An offset within
     * those bounds is kept, so a slow reply cannot spoil a correct clock.
     */
    synchronize(dateHeader, requestTime) {
      const serverTime = Date.parse(dateHeader);
      const minOffsetMs = serverTime - platform.getDeviceTime();
      const maxOffsetMs = serverTime + SECOND_MS - requestTime;
      if (offsetMs < minOffsetMs) offsetMs = minOffsetMs;
      else if (offsetMs > maxOffsetMs) offsetMs = maxOffsetMs;
      else return;
      platform.preferences
        .write(OFFSET_KEY, String(offsetMs))
        .catch(console.warn);
    },
  };
}
