import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
} from "expo-crypto";

const importKey = (key) => AESEncryptionKey.import(key, "hex");

/** @type {import("../interface").Cipher} */
export const cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded("hex"),
  async encrypt(key, bytes) {
    const sealedData = await aesEncryptAsync(bytes, await importKey(key));
    return sealedData.combined();
  },
  decrypt: async (key, bytes) =>
    aesDecryptAsync(AESSealedData.fromCombined(bytes), await importKey(key)),
};
