import { Platform } from "react-native";
import { phoneState } from "./phoneState";

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function requireAccess(key, { keychainAccessible } = {}) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key ${key}`);
  const { lockState } = phoneState;
  const needsUnlock =
    Platform.OS === "ios" &&
    keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (
    lockState === "beforeFirstUnlock" ||
    (lockState === "locked" && needsUnlock)
  ) {
    throw new Error("User interaction is not allowed");
  }
}

/** Access depends on the options that the value was written with. */
export async function getItemAsync(key) {
  const entry = phoneState.keychain.get(key);
  requireAccess(key, entry?.options);
  return entry?.value ?? null;
}

export async function setItemAsync(key, value, options) {
  requireAccess(key, options);
  phoneState.keychain.set(key, { value, options });
}

/** A refused deletion is not reported. */
export async function deleteItemAsync(key) {
  if (phoneState.lockState !== "beforeFirstUnlock")
    phoneState.keychain.delete(key);
}
