import { createPhoneAppDriver } from "../../../../test/app/fakePhone/createPhoneAppDriver";
import { phoneState } from "../../../../test/app/fakePhone/phoneState";
import { files } from "./files";

jest.useFakeTimers();

let driver;
beforeEach(async () => {
  driver = await createPhoneAppDriver();
});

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
