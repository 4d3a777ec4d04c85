import { createHash, randomBytes, randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import {
  PASSWORD_CODE_ALPHABET,
  PASSWORD_CODE_LENGTH,
} from "@portolan/rules/accounts.js";

/** Returns 256 random bits as URL-safe text. */
export const generateSecret = () => randomBytes(32).toString("base64url");

/** Returns 60 random bits as a code that a person can type. */
export const generatePasswordCode = () =>
  Array.from(
    { length: PASSWORD_CODE_LENGTH },
    () => PASSWORD_CODE_ALPHABET[randomInt(PASSWORD_CODE_ALPHABET.length)],
  ).join("");

/** Hashes a random secret for storage. Not for passwords. */
export const hashSecret = (secret) =>
  createHash("sha256").update(secret).digest();

/** Hashes with argon2id. Keyboards differ in how they encode accents, hence NFKC. */
export const hashPassword = (password) => hash(password.normalize("NFKC"));

/** Checks a password. A null hash takes as long, so timing reveals no account. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}
