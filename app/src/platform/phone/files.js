import { Directory, File, Paths } from "expo-file-system";

export const FILES_DIRECTORY_NAME = "files";

function openDirectory() {
  const directory = new Directory(Paths.document, FILES_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

const getFile = (name) => new File(openDirectory(), name);

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}

/** @type {import("../interface").Files} */
export const files = {
  write: async (name, bytes) => getFile(name).write(bytes),
  async read(name) {
    const file = getFile(name);
    return file.exists ? file.bytes() : null;
  },
  remove: async (name) => deleteIfPresent(getFile(name)),
  listNames: async () =>
    openDirectory()
      .list()
      .map((entry) => entry.name),
  readTemporary: (uri) => new File(uri).bytes(),
  removeTemporary: async (uri) => deleteIfPresent(new File(uri)),
};
