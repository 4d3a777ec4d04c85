import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { runExpo } from "../support/expo.js";

const INTROSPECT = ["config", "--type", "introspect", "--json"];

const { android, ios } = JSON.parse(await runExpo("app", INTROSPECT))._internal
  .modResults;
const { manifest } = android.manifest;

const readPermissionKeys = (locale) =>
  Object.keys(
    JSON.parse(
      readFileSync(
        new URL(`../../app/locales/${locale}.json`, import.meta.url),
      ),
    ).ios,
  ).sort();

test("Android asks for these permissions and no others", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(permissions.sort(), [
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android backups are off", () => {
  assert.equal(manifest.application[0].$["android:allowBackup"], "false");
});

test("Android asks for storage only up to Android 9", () => {
  const permission = manifest["uses-permission"].find(({ $ }) =>
    $["android:name"].endsWith("WRITE_EXTERNAL_STORAGE"),
  );
  assert.equal(permission.$["android:maxSdkVersion"], "28");
});

test("Android has rules against a transfer to a new phone", () => {
  assert.equal(
    manifest.application[0].$["android:dataExtractionRules"],
    "@xml/data_extraction_rules",
  );
});

test("iOS asks only for permissions that are explained in both languages", () => {
  const keys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith("UsageDescription"))
    // expo-dev-client adds this key, and a build phase that strips it from release builds.
    .filter((key) => key !== "NSLocalNetworkUsageDescription")
    .sort();
  assert.deepEqual(keys, readPermissionKeys("en"));
  assert.deepEqual(keys, readPermissionKeys("fr"));
});

test("iOS may use location in the background", () => {
  assert.ok(ios.infoPlist.UIBackgroundModes.includes("location"));
});

test("iOS refuses arbitrary cleartext loads", () => {
  assert.equal(
    ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    false,
  );
});

test("a build refuses a server address that is not https", async () => {
  await assert.rejects(
    runExpo("app", ["config"], {
      PORTOLAN_SERVER_URL: "http://portolan.example.com",
    }),
    /PORTOLAN_SERVER_URL must be an https URL/,
  );
});
