import { MINUTE_MS } from "@portolan/rules/durations.js";

// The system delivers readings slightly early or late; an early one must not skip an interval.
const INTERVAL_TOLERANCE = 0.1;

/** The device time from which a reading becomes the session's next fix. */
export function getNextFixTime(trackingSession, deviceNow) {
  const { intervalMin, consentDeviceTime, lastFixDeviceTime } = trackingSession;
  const intervalMs = intervalMin * MINUTE_MS;
  const toleranceMs = intervalMs * INTERVAL_TOLERANCE;
  const nextFixTime =
    lastFixDeviceTime === null
      ? consentDeviceTime
      : lastFixDeviceTime + intervalMs - toleranceMs;

  const wasClockSetBack = nextFixTime > deviceNow + intervalMs;
  return wasClockSetBack ? deviceNow - toleranceMs : nextFixTime;
}

/** Keeps one reading per interval, in time order. */
export function thinReadings(readings, trackingSession, deviceNow) {
  const sortedReadings = [...readings].sort(
    (a, b) => a.deviceTime - b.deviceTime,
  );
  const keptReadings = [];
  let { lastFixDeviceTime } = trackingSession;
  for (const reading of sortedReadings) {
    // A reading stamped by the satellites can be ahead of a slow device clock.
    const deviceTime = Math.min(reading.deviceTime, deviceNow);
    const nextFixTime = getNextFixTime(
      { ...trackingSession, lastFixDeviceTime },
      deviceNow,
    );
    if (deviceTime >= nextFixTime) {
      keptReadings.push({ ...reading, deviceTime });
      lastFixDeviceTime = deviceTime;
    }
  }
  return keptReadings;
}
