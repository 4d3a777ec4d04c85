import { runInThisContext } from "node:vm";

// A test's own `process.env` is a copy, whose TZ has no effect on Date.
const { env } = runInThisContext("process");
const { timeZone: initialTimeZone } =
  new Intl.DateTimeFormat().resolvedOptions();

/** Sets the local time zone until the end of the test. */
export function setDeviceTimeZone(timeZone) {
  env.TZ = timeZone;
}

afterEach(() => setDeviceTimeZone(initialTimeZone));
