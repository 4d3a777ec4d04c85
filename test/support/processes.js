import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

const SERVER_SOURCE = path.resolve(import.meta.dirname, "../../server/src");

const spawnEntry = (entry, args, environment) =>
  spawn(process.execPath, [path.join(SERVER_SOURCE, entry), ...args], {
    env: environment,
  });

/**
 * Runs a host command, as `npm run admin -- …args` does.
 * @returns {Promise<{exitCode: number, stderr: string, result: object|null}>}
 */
export async function runAdminCommand(environment, args, input = "") {
  const child = spawnEntry("cli/main.js", args, environment);
  child.stdin.end(input);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  return { exitCode, stderr, result: stdout ? JSON.parse(stdout) : null };
}

/**
 * Starts the release server in its own process, as `npm start` does.
 * Rejects with its stderr when it exits before listening.
 */
export async function startServerProcess(environment) {
  const child = spawnEntry("main.js", [], {
    ...environment,
    LOG_LEVEL: "info",
  });
  const exit = once(child, "exit");
  const logEntries = [];
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === "listening") resolve(entry.port);
    });
    text(child.stderr).then((stderr) => reject(new Error(stderr)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    logEntries,
    /** Resolves to the exit code. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
