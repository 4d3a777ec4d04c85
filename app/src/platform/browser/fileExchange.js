import { getDocumentAsync } from "expo-document-picker";

/** @type {import("../interface").FileExchange} */
export const fileExchange = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) return null;
    const [{ name, file }] = assets;
    return { name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async saveFile({ name, mimeType, bytes }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
