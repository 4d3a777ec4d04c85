import { HOUR_MS } from "@portolan/rules/durations.js";
import { createMemoryStore } from "../../../test/app/createTestDevice";
import { createClock } from "./createClock";

const SERVER_TIME = Date.parse("2030-05-10T12:00:00Z");
const DATE_HEADER = new Date(SERVER_TIME).toUTCString();

const createPlatform = (deviceTime) => ({
  getDeviceTime: () => deviceTime,
  preferences: createMemoryStore(),
});

test("a device clock that is two hours slow is corrected, also after a restart", async () => {
  const platform = createPlatform(SERVER_TIME - 2 * HOUR_MS);
  createClock({ platform }).synchronize(DATE_HEADER, platform.getDeviceTime());

  const restartedClock = createClock({ platform });
  await restartedClock.load();
  expect(restartedClock.now()).toEqual(new Date(SERVER_TIME));
});

test("a reply that is read an hour late leaves a correct clock alone", () => {
  const clock = createClock({
    platform: createPlatform(SERVER_TIME + HOUR_MS),
  });
  clock.synchronize(DATE_HEADER, SERVER_TIME);
  expect(clock.now()).toEqual(new Date(SERVER_TIME + HOUR_MS));
});
