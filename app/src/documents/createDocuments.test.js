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

let app;
beforeEach(async () => {
  app = await createAppDriver();
});

test("a document and its image are readable after a restart", async () => {
  const imageName = await savePassport(app.services);
  await app.restart();
  expect((await loadState(app.services)).documents).toMatchObject([
    { number: NUMBER, imageUris: [imageName] },
  ]);
  expect(
    Buffer.from(await app.services.documents.readImage(imageName)),
  ).toEqual(JPEG);
});

test("neither the number nor a JPEG header is in what is stored", async () => {
  await savePassport(app.services);
  await app.services.documents.saveDraft({ number: NUMBER });
  const { database, files } = app.device;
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
  await savePassport(app.services);
  await app.services.documents.remove(["passport-id"]);
  expect(await app.device.files.listNames()).toEqual([]);
});

test.each([
  ["writing an image", (device) => jest.spyOn(device.files, "write")],
  ["writing the row", (device) => jest.spyOn(device.database, "runAsync")],
])(
  "a full disk while %s leaves the earlier version whole",
  async (step, spyOnWrite) => {
    const imageName = await savePassport(app.services);
    const write = spyOnWrite(app.device).mockRejectedValue(new Error("ENOSPC"));

    await expect(
      savePassport(app.services, { number: "changed" }),
    ).rejects.toThrow("ENOSPC");

    write.mockRestore();
    expect((await loadState(app.services)).documents).toMatchObject([
      { number: NUMBER },
    ]);
    expect(await app.device.files.listNames()).toEqual([imageName]);
  },
);

test("an image left by a crash during a save is removed at launch", async () => {
  await app.device.files.write(app.services.documents.createImageName(), JPEG);
  await app.restart();
  await loadState(app.services);
  expect(await app.device.files.listNames()).toEqual([]);
});

test("a keychain error does not replace the key", async () => {
  await savePassport(app.services);
  const read = jest
    .spyOn(app.device.keychain, "read")
    .mockRejectedValue(new Error("locked"));

  await expect(
    savePassport(app.services, { number: "changed" }),
  ).rejects.toThrow("locked");

  read.mockRestore();
  expect((await loadState(app.services)).documents).toMatchObject([
    { number: NUMBER },
  ]);
});

test("a document restored without its key is reported as unreadable", async () => {
  await savePassport(app.services);
  await app.device.keychain.remove(
    `documentKey.${app.services.session.getUser().id}`,
  );
  expect(await loadState(app.services)).toMatchObject({
    documents: [],
    unreadableIds: ["passport-id"],
  });
});

test("erasing one user's documents leaves another's", async () => {
  const imageName = await savePassport(app.services);
  await app.signIn("tom");
  await savePassport(app.services);

  await app.services.documents.removeAll();

  expect((await loadState(app.services)).documents).toEqual([]);
  expect(await app.device.files.listNames()).toEqual([imageName]);
});
