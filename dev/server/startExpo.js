import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Keeps the Expo CLI from calling Expo's own services. */
export const EXPO_OFFLINE_VARIABLES = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};

const POLL_INTERVAL_MS = 200;

/** Starts Expo's development server on the dev project. */
export function startExpo({ expoPort, serverPort }) {
  const child = spawn(
    process.execPath,
    [EXPO_CLI, "start", "--dev-client", "--port", expoPort],
    {
      cwd: path.resolve(import.meta.dirname, ".."),
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...EXPO_OFFLINE_VARIABLES,
        EXPO_UNSTABLE_HEADLESS: "1",
        BROWSER: "none",
        ...process.env,
        DEV_SERVER_PORT: serverPort,
      },
    },
  );
  const url = `http://127.0.0.1:${expoPort}`;
  const exit = once(child, "exit");

  return {
    url,
    exit,
    async waitUntilListening() {
      while (!(await fetch(`${url}/status`).catch(() => null)))
        await sleep(POLL_INTERVAL_MS);
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}
