import { SECOND_MS } from "@portolan/rules/durations.js";
import { thinReadings } from "./thinning";

/** Thins readings at an interval of 1 minute. Every time is in seconds. */
function thinSeconds(readingSeconds, { lastFixSeconds, nowSeconds }) {
  const trackingSession = {
    intervalMin: 1,
    consentDeviceTime: 0,
    lastFixDeviceTime:
      lastFixSeconds === undefined ? null : lastFixSeconds * SECOND_MS,
  };
  const readings = readingSeconds.map((seconds) => ({
    deviceTime: seconds * SECOND_MS,
  }));
  return thinReadings(readings, trackingSession, nowSeconds * SECOND_MS).map(
    ({ deviceTime }) => deviceTime / SECOND_MS,
  );
}

test("a reading up to 10% early is kept", () => {
  expect(thinSeconds([53, 54], { lastFixSeconds: 0, nowSeconds: 60 })).toEqual([
    54,
  ]);
});

test("a batch is thinned in time order, whatever its order of arrival", () => {
  expect(thinSeconds([120, 0, 61, 60], { nowSeconds: 120 })).toEqual([
    0, 60, 120,
  ]);
});

test("a cached reading from before the consent is dropped", () => {
  expect(thinSeconds([-1], { nowSeconds: 0 })).toEqual([]);
});

test("a reading older than the last fix is dropped", () => {
  expect(thinSeconds([100], { lastFixSeconds: 600, nowSeconds: 700 })).toEqual(
    [],
  );
});

test("a reading from the future takes the current time", () => {
  expect(thinSeconds([7200], { nowSeconds: 10 })).toEqual([10]);
});

test("a last fix far in the future does not block new readings", () => {
  expect(thinSeconds([10], { lastFixSeconds: 7200, nowSeconds: 10 })).toEqual([
    10,
  ]);
});
