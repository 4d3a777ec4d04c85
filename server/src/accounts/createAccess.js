import { ApiError } from "../http/ApiError.js";
import { createRateLimit } from "../http/rateLimits.js";
import { publishIds } from "../realtime/publishEvent.js";
import { createTokens } from "./createTokens.js";
import { findDeviceUser } from "./deviceQueries.js";

const ACCOUNT_RATE_LIMIT = { limit: 6000, windowSeconds: 60 };

/** Decides who is calling and what they may do. */
export function createAccess({ settings, clock, db }) {
  const { signToken, verifyToken } = createTokens({ settings, clock });
  const countRequest = createRateLimit(ACCOUNT_RATE_LIMIT);
  const changeHandlers = [];

  /**
   * Verifies the token and counts the request against its account's rate limit.
   * The caller must still check the user and device in the database.
   */
  async function readClaims(authorization) {
    const claims = verifyToken(authorization);
    await countRequest(claims.userId);
    return claims;
  }

  /** @param {(deviceId: string) => Promise<object|null>} [findUser] */
  async function authenticate(
    authorization,
    findUser = (deviceId) => findDeviceUser(db, deviceId),
  ) {
    const claims = await readClaims(authorization);
    const user = await findUser(claims.deviceId);
    if (!user) {
      throw new ApiError("unauthenticated", "Device revoked or user inactive");
    }
    return { user, claims };
  }

  return {
    signToken,
    countRequest,
    readClaims,
    authenticate,

    /** Middleware that admits `roles` and sets `req.user` and `req.deviceId`. */
    allowRoles:
      (...roles) =>
      async (req, res, next) => {
        const { user, claims } = await authenticate(req.headers.authorization);
        if (!roles.includes(user.role)) {
          throw new ApiError("forbidden", `Requires role ${roles.join(", ")}`);
        }
        req.user = user;
        req.deviceId = claims.deviceId;
        next();
      },

    /**
     * Registers `handler(tx, userIds, now)`, which brings a subject's records in
     * line with those users' current role, features, `active` and devices.
     */
    addChangeHandler: (handler) => changeHandlers.push(handler),

    /**
     * Call in the transaction that changes users or revokes their devices. Runs
     * the change handlers, then has every process recheck those users' sockets.
     */
    async applyUserChanges(tx, userIds) {
      const now = clock.now();
      for (const handler of changeHandlers) await handler(tx, userIds, now);
      await publishIds(tx, "users.changed", userIds);
    },
  };
}
