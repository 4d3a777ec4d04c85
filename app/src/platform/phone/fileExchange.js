import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { files } from "./files";

export const EXPORT_DIRECTORY_NAME = "exports";

/** @type {import("../interface").FileExchange} */
export const fileExchange = {
  async pickFile() {
    const { assets } = await getDocumentAsync();
    if (!assets) return null;
    const [{ name, uri }] = assets;
    const bytes = await files.readTemporary(uri);
    await files.removeTemporary(uri);
    return { name, bytes };
  },

  // The receiving app may read the copy later, so purgeTemporaryFiles deletes it.
  async saveFile({ name, mimeType, bytes }) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
