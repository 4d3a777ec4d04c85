import { toByteArray } from "base64-js";
import { createUserCipher } from "./createUserCipher";

/** One user's encrypted documents: rows in SQLite, images in files. Callers serialise writes. */
export function createDocumentRepository({ platform, database }, ownerId) {
  const { files } = platform;
  const userCipher = createUserCipher(platform, ownerId);
  const filePrefix = `document-${ownerId}-`;

  const listRows = () =>
    database.queryRows("SELECT * FROM documents WHERE ownerId = ?", [ownerId]);

  async function removeUnreferencedFiles() {
    const referencedNames = (await listRows()).flatMap((row) =>
      JSON.parse(row.imageUris),
    );
    for (const name of await files.listNames()) {
      if (name.startsWith(filePrefix) && !referencedNames.includes(name))
        await files.remove(name);
    }
  }

  return {
    userCipher,
    removeUnreferencedFiles,
    createImageName: () => filePrefix + platform.createId(),

    /** `unreadableIds` are rows whose key the system's keychain has lost. */
    async list() {
      const documents = [];
      const unreadableIds = [];
      for (const row of await listRows()) {
        const { id, updatedAt } = row;
        const imageUris = JSON.parse(row.imageUris);
        const fields = await userCipher.decryptJson(row.encryptedFields);
        if (fields) documents.push({ ...fields, id, imageUris, updatedAt });
        else unreadableIds.push(id);
      }
      return { documents, unreadableIds };
    },

    /** New images go to new files before the row changes, so a failure leaves the earlier version whole. */
    async save(id, { images, ...fields }, now) {
      for (const { name, base64 } of images) {
        if (base64)
          await files.write(
            name,
            await userCipher.encryptBytes(toByteArray(base64)),
          );
      }
      await database.run(
        "INSERT OR REPLACE INTO documents VALUES (?, ?, ?, ?, ?)",
        [
          id,
          ownerId,
          await userCipher.encryptJson(fields),
          JSON.stringify(images.map((image) => image.name)),
          now.toISOString(),
        ],
      );
    },

    remove: (id) =>
      database.run("DELETE FROM documents WHERE ownerId = ? AND id = ?", [
        ownerId,
        id,
      ]),

    async removeAll() {
      await database.run("DELETE FROM documents WHERE ownerId = ?", [ownerId]);
      await userCipher.removeKey();
    },

    async readImage(name) {
      const encryptedBytes = await files.read(name);
      const bytes =
        encryptedBytes && (await userCipher.decryptBytes(encryptedBytes));
      if (!bytes)
        throw new Error(`Image ${name} is missing or cannot be decrypted`);
      return bytes;
    },
  };
}
