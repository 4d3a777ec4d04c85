import { isDeviceExpired } from "@portolan/rules/accounts.js";
import { ApiError } from "../http/ApiError.js";
import { createThrottle } from "../http/rateLimits.js";
import {
  findDevice,
  findDeviceUser,
  insertDevice,
  markDeviceUsed,
} from "./deviceQueries.js";
import { findCredentials } from "./queries.js";
import { generateSecret, hashSecret, verifyPassword } from "./secrets.js";
import { FAILED_SIGN_IN_LIMIT, getThrottleKey } from "./throttleLimits.js";

/** Exchanges a password or a refresh token for `{token, refreshToken, user}`. */
export function createSignIn({ db, clock, access }) {
  const throttle = createThrottle(db, FAILED_SIGN_IN_LIMIT);

  async function issueTokens(deviceId, refreshToken) {
    const user = await findDeviceUser(db, deviceId);
    if (!user) throw new ApiError("unauthenticated", "refreshToken is revoked");
    return { token: access.signToken(user, deviceId), refreshToken, user };
  }

  async function registerDevice(userId, kind) {
    const refreshToken = generateSecret();
    const device = await insertDevice(
      db,
      { userId, kind, refreshTokenHash: hashSecret(refreshToken) },
      clock.now(),
    );
    return issueTokens(device.id, refreshToken);
  }

  async function signInWithPassword({ email, password, deviceKind }, address) {
    const throttleKey = getThrottleKey(email, address);
    await throttle.consume(throttleKey);
    const credentials = await findCredentials(db, email);
    if (!(await verifyPassword(credentials?.passwordHash, password))) {
      throw new ApiError("unauthenticated", "Incorrect email or password");
    }
    await throttle.reset(throttleKey);
    return registerDevice(credentials.id, deviceKind);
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
