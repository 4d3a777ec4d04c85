import { createHash } from "node:crypto";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";
import { ApiError } from "./ApiError.js";

function rethrowAsApiError(rejection) {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000) || 1;
  throw new ApiError(
    "rate_limited",
    `Too many requests; retry in ${retryAfterSeconds} s`,
    { retryAfterSeconds },
  );
}

/**
 * Creates a limit on request volume, counted in this process.
 * @returns {(key: string) => Promise<unknown>} counts one request, or throws 429
 */
export function createRateLimit({ limit, windowSeconds }) {
  const limiter = new RateLimiterMemory({
    points: limit,
    duration: windowSeconds,
  });
  return (key) => limiter.consume(key).catch(rethrowAsApiError);
}

/** Creates a limit on guessing secrets, counted in the database for all processes. */
export function createThrottle(db, { name, limit, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: "pool",
    tableName: "throttles",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });
  // Keys hold email and IP addresses, which need not be stored.
  const hashKey = (key) => createHash("sha256").update(key).digest("hex");

  return {
    /** Counts one attempt, or throws 429. */
    consume: (key) => limiter.consume(hashKey(key)).catch(rethrowAsApiError),
    reset: (key) => limiter.delete(hashKey(key)),
  };
}

export const deleteExpiredThrottles = (db, now) =>
  db.query("DELETE FROM throttles WHERE expire < $1", [now.getTime()]);
