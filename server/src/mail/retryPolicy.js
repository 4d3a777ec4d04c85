import { clamp } from "@portolan/rules/clamp.js";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@portolan/rules/durations.js";

export const MAIL_LIFETIME_MS = 3 * DAY_MS;

const MIN_PAUSE_MS = 2 * SECOND_MS;
const MAX_PAUSE_MS = 30 * SECOND_MS;
const BASE_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Whether the queue is between two attempts: a tenth of the outage's length, within limits. */
export function isQueuePaused({ startedAt, lastAttemptAt }, now) {
  const pauseMs = clamp(
    (lastAttemptAt - startedAt) / 10,
    MIN_PAUSE_MS,
    MAX_PAUSE_MS,
  );
  // The absolute value keeps a clock that was set back from stalling the queue.
  return Math.abs(now - lastAttemptAt) < pauseMs;
}

/**
 * The delay for a mail that failed just before another was accepted. The first
 * is zero, because the mail server may have recovered between the two.
 */
export const getRetryDelayMs = (isolatedFailureCount) =>
  Math.min(
    BASE_RETRY_DELAY_MS * (2 ** isolatedFailureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
