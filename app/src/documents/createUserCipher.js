import { fromByteArray, toByteArray } from "base64-js";

/** Encrypts and decrypts under one user's key, which stays in the keychain. */
export function createUserCipher({ cipher, documentKeychain }, ownerId) {
  const keyName = `documentKey.${ownerId}`;

  // A keychain error propagates: only a definite null may lead to a new key.
  async function readOrCreateKey() {
    const storedKey = await documentKeychain.read(keyName);
    if (storedKey) return storedKey;
    const key = await cipher.generateKey();
    await documentKeychain.write(keyName, key);
    return key;
  }

  const encryptBytes = async (bytes) =>
    cipher.encrypt(await readOrCreateKey(), bytes);

  /** Resolves to null when the key is missing or is not the one that encrypted `bytes`. */
  async function decryptBytes(bytes) {
    const key = await documentKeychain.read(keyName);
    return key && cipher.decrypt(key, bytes).catch(() => null);
  }

  return {
    encryptBytes,
    decryptBytes,
    encryptJson: async (value) =>
      fromByteArray(
        await encryptBytes(new TextEncoder().encode(JSON.stringify(value))),
      ),
    async decryptJson(base64) {
      const bytes = await decryptBytes(toByteArray(base64));
      return bytes && JSON.parse(new TextDecoder().decode(bytes));
    },
    removeKey: () => documentKeychain.remove(keyName),
  };
}
