import { HOUR_MS } from "@portolan/rules/durations.js";

// Long enough for another app to finish reading an exported file.
const MAX_FILE_AGE_MS = HOUR_MS;

/** Keeps exported, picked and captured files from outliving their use, or the session. */
export function scheduleFilePurge({ platform, events }, addPeriodicTask) {
  const purgeFiles = (cutoffTime) =>
    platform.purgeTemporaryFiles?.(cutoffTime).catch(console.warn);
  const purgeExpiredFiles = () =>
    purgeFiles(platform.getDeviceTime() - MAX_FILE_AGE_MS);

  addPeriodicTask(purgeExpiredFiles);
  events.on("signedIn", purgeExpiredFiles);
  events.on("foreground", purgeExpiredFiles);
  events.on("signedOut", () => purgeFiles(Infinity));
}
