import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { getSampleEmail, SAMPLE_PASSWORD } from "../../dev/samples/accounts.js";
import { runExpo } from "../support/expo.js";

const DEV_MARKERS = [
  SAMPLE_PASSWORD,
  getSampleEmail(""),
  "simulatedPhone",
  "isAirplaneMode",
  "LocalPush",
];

/** Returns the text of the files under `directory` whose path matches `pattern`. */
const readFiles = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => readFileSync(path.join(directory, file), "utf8"))
    .join("\n");

function assertIsReleaseCode(code) {
  assert.ok(code.includes("/auth/refresh"), "the files hold no product code");
  assert.deepEqual(
    DEV_MARKERS.filter((marker) => code.includes(marker)),
    [],
  );
}

/** Runs `expo export` with `args` into a directory that is removed after test `t`, and returns it. */
async function exportApp(t, args, variables) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "portolan-bundles-"));
  t.after(() => rmSync(outputDirectory, { recursive: true }));
  await runExpo(
    "app",
    ["export", "--no-minify", `--output-dir=${outputDirectory}`, ...args],
    variables,
  );
  return outputDirectory;
}

test("the Android and iOS bundles build, with no stand-in or login", async (t) => {
  // React Native ships no Hermes compiler for Linux on Arm.
  const outputDirectory = await exportApp(
    t,
    ["--platform=android", "--platform=ios", "--no-bytecode"],
    { PORTOLAN_SERVER_URL: "https://portolan.example.com" },
  );
  assertIsReleaseCode(readFiles(outputDirectory, /android.*\.js$/));
  assertIsReleaseCode(readFiles(outputDirectory, /ios.*\.js$/));
});

test("the browser bundle builds, with no stand-in or login", async (t) => {
  const outputDirectory = await exportApp(t, ["--platform=web"]);
  assertIsReleaseCode(readFiles(outputDirectory, /\.js$/));
});

test("the server's source has no stand-in or login", () => {
  const sourceDirectory = path.resolve(import.meta.dirname, "../../server/src");
  assertIsReleaseCode(readFiles(sourceDirectory, /(?<!\.test)\.js$/));
});
