import { isDeviceExpired } from "@portolan/rules/accounts.js";
import { ApiError } from "../http/ApiError.js";
import { createThrottle } from "../http/rateLimits.js";
import {
  findDevice,
  findDeviceUser,
  insertDevice,
  markDeviceUsed,
} from "./deviceQueries.js";
import { findCredentials, lockUser } from "./queries.js";
import { generateSecret, hashSecret, verifyPassword } from "./secrets.js";
import { FAILED_SIGN_IN_LIMIT, getThrottleKey } from "./throttleLimits.js";

const createSignInError = () =>
  new ApiError("unauthenticated", "Incorrect email or password");

/** Exchanges a password or a refresh token for `{token, refreshToken, user}`. */
export function createSignIn({ db, clock, access }) {
  const throttle = createThrottle(db, FAILED_SIGN_IN_LIMIT);

  async function issueTokens(deviceId, refreshToken) {
    const user = await findDeviceUser(db, deviceId);
    if (!user) throw new ApiError("unauthenticated", "refreshToken is revoked");
    return { token: access.signToken(user, deviceId), refreshToken, user };
  }

  async function registerDevice({ id: userId, passwordHash }, kind) {
    const refreshToken = generateSecret();
    const refreshTokenHash = hashSecret(refreshToken);
    const device = await db.transaction(async (tx) => {
      // A password change during the verification could not revoke this device.
      if ((await lockUser(tx, userId))?.passwordHash !== passwordHash) {
        throw createSignInError();
      }
      return insertDevice(tx, { userId, kind, refreshTokenHash }, clock.now());
    });
    return issueTokens(device.id, refreshToken);
  }

  async function signInWithPassword({ email, password, deviceKind }, address) {
    const throttleKey = getThrottleKey(email, address);
    await throttle.consume(throttleKey);
    const credentials = await findCredentials(db, email);
    if (!(await verifyPassword(credentials?.passwordHash, password))) {
      throw createSignInError();
    }
    await throttle.reset(throttleKey);
    return registerDevice(credentials, deviceKind);
  }

  async function renewToken(refreshToken) {
    const now = clock.now();
    const device = await findDevice(db, hashSecret(refreshToken));
    if (!device || isDeviceExpired(device, now)) {
      throw new ApiError(
        "unauthenticated",
        "refreshToken is unknown or expired",
      );
    }
    await markDeviceUsed(db, device.id, now);
    return issueTokens(device.id, refreshToken);
  }

  return { signInWithPassword, renewToken };
}
