import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { files } from "./files";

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

  // The copy stays in the cache: on Android the receiving app reads it later.
  async saveFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
