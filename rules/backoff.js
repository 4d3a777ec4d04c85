import { MINUTE_MS, SECOND_MS } from "./durations.js";

const BASE_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 30 * MINUTE_MS;

/** The wait after an outbox item's `attempts`-th failure. */
export const getRetryDelayMs = (attempts) =>
  Math.min(BASE_DELAY_MS * 2 ** attempts, MAX_DELAY_MS);

/**
 * The time left before an outbox item's next timed retry; 0 when it is due.
 * @param {{attempts: number, nextTryAt: number|null}} item
 * @param {Date|number} now
 */
export function getRemainingDelayMs({ attempts, nextTryAt }, now) {
  if (nextTryAt === null) return 0;
  const remainingMs = nextTryAt - now;
  // More than the whole delay remains only when the clock was set back.
  return remainingMs > getRetryDelayMs(attempts) ? 0 : Math.max(remainingMs, 0);
}
