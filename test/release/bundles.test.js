import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { getSampleEmail, SAMPLE_PASSWORD } from "../../dev/samples/accounts.js";
import { buildWebApp, getWebDirectory, runExpo } from "../support/expo.js";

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

test("the Android and iOS bundles build, with no stand-in or login", async (t) => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "portolan-bundles-"));
  t.after(() => rmSync(outputDirectory, { recursive: true }));

  // React Native ships no Hermes compiler for Linux on Arm.
  await runExpo(
    "app",
    [
      "export",
      "--platform=android",
      "--platform=ios",
      "--no-bytecode",
      "--no-minify",
      `--output-dir=${outputDirectory}`,
    ],
    { PORTOLAN_SERVER_URL: "https://portolan.example.com" },
  );

  assertIsReleaseCode(readFiles(outputDirectory, /android.*\.js$/));
  assertIsReleaseCode(readFiles(outputDirectory, /ios.*\.js$/));
});

test("the browser bundle builds, with no stand-in or login", async () => {
  await buildWebApp("app");
  assertIsReleaseCode(readFiles(getWebDirectory("app"), /\.js$/));
});

test("the server's source has no stand-in or login", () => {
  const sourceDirectory = path.resolve(import.meta.dirname, "../../server/src");
  assertIsReleaseCode(readFiles(sourceDirectory, /(?<!\.test)\.js$/));
});
