import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** The platform's Cipher on Node's own AES-GCM. */
export const nodeCipher = {
  generateKey: async () => randomBytes(32).toString("hex"),

  async encrypt(key, bytes) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(
      "aes-256-gcm",
      Buffer.from(key, "hex"),
      nonce,
    );
    return Buffer.concat([
      nonce,
      cipher.update(bytes),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  },

  async decrypt(key, bytes) {
    const decipher = createDecipheriv(
      "aes-256-gcm",
      Buffer.from(key, "hex"),
      bytes.subarray(0, NONCE_LENGTH),
    );
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)),
      decipher.final(),
    ]);
  },
};
