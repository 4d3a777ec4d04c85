import { createLogger } from "../createLogger.js";
import { openCore } from "../openCore.js";
import { readSettings } from "../settings.js";

/** Migrates the database, runs `work(core)` and prints its result as JSON. */
export async function runCommand(work) {
  const settings = readSettings(process.env, ["databaseUrl", "logLevel"]);
  const log = createLogger(settings.logLevel, process.stderr);
  const core = await openCore({ settings, log });
  try {
    console.log(JSON.stringify(await work(core)));
  } finally {
    await core.close();
  }
}
