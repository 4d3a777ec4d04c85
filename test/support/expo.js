import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import {
  EXPO_CLI,
  EXPO_OFFLINE_VARIABLES,
} from "../../dev/server/startExpo.js";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** @param {"app"|"dev"} project */
export const getWebDirectory = (project) =>
  path.join(ROOT_DIRECTORY, project, "dist");

/** Runs the Expo CLI in a project's directory, offline, and returns its stdout. */
export async function runExpo(project, args, variables) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, ...args],
    {
      cwd: path.join(ROOT_DIRECTORY, project),
      env: { ...process.env, ...EXPO_OFFLINE_VARIABLES, ...variables },
    },
  );
  return stdout;
}

/**
 * Builds a project's browser app into getWebDirectory(project). Unminified, it
 * builds in half the time and its stack traces are readable.
 */
export const buildWebApp = (project) =>
  runExpo(project, ["export", "--platform=web", "--no-minify"]);
