import { parsePhoneNumberFromString } from "libphonenumber-js";
import { DAY_MS, HOUR_MS } from "./durations.js";

export const CONSOLE_ROLES = ["watcher", "operator", "admin"];
export const ROLES = ["traveller", ...CONSOLE_ROLES];
export const LOCALES = ["en", "fr"];
export const FEATURES = ["assistance", "tracking", "secureTrip"];

export const MIN_PASSWORD_LENGTH = 12;

export const DEVICE_IDLE_LIMIT_MS = {
  phone: 90 * DAY_MS,
  browser: 12 * HOUR_MS,
};

/** Whether the device's refresh token has been unused for too long to renew. */
export const isDeviceExpired = ({ kind, lastUsedAt }, now) =>
  now - lastUsedAt > DEVICE_IDLE_LIMIT_MS[kind];

export const parsePhone = (text) =>
  parsePhoneNumberFromString(text.replace(/^00/, "+"), { extract: false });

/** Spaces an E.164 number for reading aloud. Short numbers are returned as is. */
export const formatPhone = (number) =>
  parsePhone(number)?.formatInternational() ?? number;

export const PASSWORD_CODE_LENGTH = 12;
/** Crockford's base 32, which omits the letters that are misread as digits. */
export const PASSWORD_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const PASSWORD_CODE_LIFETIME_MS = {
  invitation: 14 * DAY_MS,
  reset: HOUR_MS,
};
