import { createPhoneAppDriver } from "../../../../test/app/fakePhone/createPhoneAppDriver";
import { HOUR_MS } from "@portolan/rules/durations.js";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { runPeriodicTasks } from "../../../../test/app/fakePhone/backgroundTask";
import { phoneState } from "../../../../test/app/fakePhone/phoneState";
import { fileExchange } from "./fileExchange";
import { files } from "./files";

jest.useFakeTimers();
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

let driver;
beforeEach(async () => {
  driver = await createPhoneAppDriver();
});

if (Platform.OS === "ios") {
  test("a launch excludes the databases and stored files from backups", () => {
    expect([...phoneState.pathsExcludedFromBackup]).toEqual([
      "/Documents/SQLite",
      "/Documents/files",
    ]);
  });
}

test("a scanned image opens after the app's directory has moved", async () => {
  const name = driver.services.documents.createImageName();
  await driver.services.documents.save("passport-id", {
    type: "passport",
    images: [{ name, base64: "AQID" }],
  });

  phoneState.containerUri = "file:///containers/second";
  await driver.restart("active");

  expect([...(await driver.services.documents.readImage(name))]).toEqual([
    1, 2, 3,
  ]);
});

test("files are listed by name, with no directory", async () => {
  await files.write("scan", Uint8Array.of(1));
  expect(await files.listNames()).toEqual(["scan"]);
});

test("an absent file reads as null", async () => {
  expect(await files.read("absent")).toBeNull();
});

test("removing an absent file succeeds", async () => {
  await expect(files.remove("absent")).resolves.toBeUndefined();
});

describe("an exported file", () => {
  const bytes = Uint8Array.of(1, 2, 3);
  let sharedFile;

  beforeEach(async () => {
    await fileExchange.saveFile({
      name: "reports.csv",
      mimeType: "text/csv",
      bytes,
    });
    sharedFile = new File(shareAsync.mock.lastCall[0]);
  });

  test("stays readable by the receiving app after a return to ours", async () => {
    await driver.setAppState("active");
    expect(await sharedFile.bytes()).toEqual(bytes);
  });

  test.each([
    ["a return to the app", () => driver.setAppState("active")],
    ["a launch", () => driver.restart("active")],
    ["the periodic task", runPeriodicTasks],
  ])("is deleted after an hour by %s", async (name, trigger) => {
    jest.setSystemTime(Date.now() + HOUR_MS + 1);
    await trigger();
    expect(sharedFile.exists).toBe(false);
  });

  test("is deleted at sign-out", async () => {
    await driver.services.session.signOut();
    expect(sharedFile.exists).toBe(false);
  });
});

test("a photo left by a crash during a scan is deleted at sign-out", async () => {
  const directory = new Directory(Paths.cache, "Camera");
  directory.create();
  new File(directory, "passport.jpg").write(Uint8Array.of(1));

  await driver.services.session.signOut();
  expect(directory.list()).toEqual([]);
});
