import { HOUR_MS } from "@portolan/rules/durations.js";
import { createSigner, createVerifier } from "fast-jwt";
import { LRUCache } from "lru-cache";
import { ApiError } from "../http/ApiError.js";

const TOKEN_LIFETIME_MS = HOUR_MS;
const VERIFIED_TOKEN_CACHE_SIZE = 20_000;

/** Signs and verifies access tokens against the given clock. */
export function createTokens({ settings, clock }) {
  const key = settings.jwtSecret;
  const sign = createSigner({ key, expiresIn: TOKEN_LIFETIME_MS });
  const verifySignature = createVerifier({
    key,
    algorithms: ["HS256"],
    requiredClaims: ["sub", "did", "exp"],
    // Expiry is checked below: the library would read the system clock.
    ignoreExpiration: true,
  });

  function decodeAuthorization(authorization) {
    try {
      return verifySignature(/^Bearer (.+)$/i.exec(authorization)?.[1]);
    } catch {
      throw new ApiError("unauthenticated", "Missing or invalid Bearer token");
    }
  }

  // fast-jwt's own cache hashes each token, which costs about as much as verifying it.
  const payloadCache = new LRUCache({
    max: VERIFIED_TOKEN_CACHE_SIZE,
    memoMethod: decodeAuthorization,
  });

  return {
    signToken: (user, deviceId) =>
      sign({
        sub: user.id,
        did: deviceId,
        role: user.role,
        iat: Math.floor(clock.now() / 1000),
      }),

    /**
     * Checks the signature and expiry of an Authorization header, or throws 401.
     * @returns {{userId: string, deviceId: string, expiresAt: number}} claims
     */
    verifyToken(authorization) {
      const { sub, did, exp } = payloadCache.memo(authorization ?? "");
      const expiresAt = exp * 1000;
      if (expiresAt <= clock.now()) {
        throw new ApiError("unauthenticated", "Bearer token has expired");
      }
      return { userId: sub, deviceId: did, expiresAt };
    },
  };
}
