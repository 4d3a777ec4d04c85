import { createAppDriver } from "../../../test/app/createAppDriver";

jest.useFakeTimers();

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...Buffer.from("JFIF scan")]);
const NUMBER = "19AB04821";

async function savePassport({ documents }, fields) {
  const image = {
    name: documents.createImageName(),
    base64: JPEG.toString("base64"),
  };
  await documents.save("passport-id", {
    type: "passport",
    number: NUMBER,
    images: [image],
    ...fields,
  });
  return image.name;
}

async function loadState({ documents }) {
  await documents.load();
  return documents.store.getState();
}

let driver;
beforeEach(async () => {
  driver = await createAppDriver();
});

test("a document and its image are readable after a restart", async () => {
  const imageName = await savePassport(driver.services);
  await driver.restart();
  expect((await loadState(driver.services)).documents).toMatchObject([
    { number: NUMBER, imageUris: [imageName] },
  ]);
  expect(
    Buffer.from(await driver.services.documents.readImage(imageName)),
  ).toEqual(JPEG);
});

test("neither the number nor a JPEG header is in what is stored", async () => {
  await savePassport(driver.services);
  await driver.services.documents.saveDraft({ number: NUMBER });
  const { database, files } = driver.device;
  const storedBytes = Buffer.concat([
    database.sqlite.serialize(),
    ...files.entries.values(),
  ]);

  expect(files.entries.size).toBe(1);
  for (const plaintext of [
    NUMBER,
    JPEG.subarray(0, 4),
    JPEG.toString("base64"),
  ]) {
    expect(storedBytes.includes(plaintext)).toBe(false);
  }
});

test("deleting a document removes its files", async () => {
  await savePassport(driver.services);
  await driver.services.documents.remove(["passport-id"]);
  expect(await driver.device.files.listNames()).toEqual([]);
});

test.each([
  ["writing an image", (device) => jest.spyOn(device.files, "write")],
  ["writing the row", (device) => jest.spyOn(device.database, "runAsync")],
])(
  "a full disk while %s leaves the earlier version whole",
  async (step, spyOnWrite) => {
    const imageName = await savePassport(driver.services);
    const write = spyOnWrite(driver.device).mockRejectedValue(
      new Error("ENOSPC"),
    );

    await expect(
      savePassport(driver.services, { number: "changed" }),
    ).rejects.toThrow("ENOSPC");

    write.mockRestore();
    expect((await loadState(driver.services)).documents).toMatchObject([
      { number: NUMBER },
    ]);
    expect(await driver.device.files.listNames()).toEqual([imageName]);
  },
);

test("an image left by a crash during a save is removed at launch", async () => {
  await driver.device.files.write(
    driver.services.documents.createImageName(),
    JPEG,
  );
  await driver.restart();
  await loadState(driver.services);
  expect(await driver.device.files.listNames()).toEqual([]);
});

test("a keychain error does not replace the key", async () => {
  await savePassport(driver.services);
  const read = jest
    .spyOn(driver.device.keychain, "read")
    .mockRejectedValue(new Error("locked"));

  await expect(
    savePassport(driver.services, { number: "changed" }),
  ).rejects.toThrow("locked");

  read.mockRestore();
  expect((await loadState(driver.services)).documents).toMatchObject([
    { number: NUMBER },
  ]);
});

test("a document whose key is lost is reported as unreadable", async () => {
  await savePassport(driver.services);
  await driver.device.keychain.remove(
    `documentKey.${driver.services.session.getUser().id}`,
  );
  expect(await loadState(driver.services)).toMatchObject({
    documents: [],
    unreadableIds: ["passport-id"],
  });
});

test("erasing one user's documents leaves another's", async () => {
  const imageName = await savePassport(driver.services);
  await driver.signIn("tom");
  await savePassport(driver.services);

  await driver.services.documents.removeAll();

  expect((await loadState(driver.services)).documents).toEqual([]);
  expect(await driver.device.files.listNames()).toEqual([imageName]);
});
