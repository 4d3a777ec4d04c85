import { DAY_MS, MINUTE_MS } from "./durations.js";

export const INTERVALS_MIN = [1, 5, 15];
export const MAX_FIXES_PER_REQUEST = 500;
export const RETENTION_DAYS = 30;
const LOW_BATTERY_PCT = 15;
export const LOW_BATTERY_INTERVAL_MIN = 15;
export const STALE_MAIL_DELAY_MS = 15 * MINUTE_MS;

const RECOVERED_BATTERY_PCT = 20;
const STALE_INTERVAL_COUNT = 3;

/** Sessions stopped, and other positions recorded, at or before this time are purged. */
export const getRetentionCutoff = (now) =>
  new Date(now - RETENTION_DAYS * DAY_MS);

/** @param {number|null} batteryPct a whole percent; null (unknown) is not low */
export const isBatteryLow = (batteryPct) =>
  batteryPct != null && batteryPct <= LOW_BATTERY_PCT;

/**
 * Whether LOW_BATTERY_INTERVAL_MIN replaces the chosen interval. It starts at
 * 15% and ends above 20%, so that a level near the limit does not toggle it.
 * @param {number|null} batteryPct
 * @param {boolean} wasForced the previous result
 */
export const isIntervalForced = (batteryPct, wasForced) =>
  wasForced
    ? batteryPct != null && batteryPct <= RECOVERED_BATTERY_PCT
    : isBatteryLow(batteryPct);

/** The longest time without a fix that is neither stale nor a gap in the track. */
export const getMaxSilenceMs = (intervalMin) =>
  STALE_INTERVAL_COUNT * intervalMin * MINUTE_MS;

/**
 * @param {{intervalMin, startedAt, lastFix: {recordedAt}|null}} session
 * @returns {number} the epoch time in ms after which the session is stale
 */
export const getStaleTime = ({ intervalMin, startedAt, lastFix }) =>
  new Date(lastFix?.recordedAt ?? startedAt).getTime() +
  getMaxSilenceMs(intervalMin);

export const isStale = (session, now) => now > getStaleTime(session);

/**
 * Whether to mail the watchers: the session has been stale for 15 minutes, and
 * has been live since `staleMailedAt`.
 */
export function isStaleMailDue(session, now) {
  const staleTime = getStaleTime(session);
  const isMailed = session.staleMailedAt && session.staleMailedAt >= staleTime;
  return !isMailed && now - staleTime >= STALE_MAIL_DELAY_MS;
}
