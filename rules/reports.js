import { MINUTE_MS } from "./durations.js";

export const REPORT_CATEGORIES = [
  "theft",
  "unrest",
  "natural_event",
  "medical",
  "other",
];
export const REPORT_SEVERITIES = [1, 2, 3];

/** The count of reports to review stops here, so that it stays cheap. */
export const MAX_UNREVIEWED_COUNT = 100;

/** How both the phone and the server encode a report's photo. */
export const PHOTO_ENCODING = { maxEdgePx: 1600, quality: 0.7 };
export const PHOTO_UPLOAD_LIMITS = { megabytes: 10, megapixels: 50 };

/** A severe report is mailed to the admins, and sounds a chime in their Console. */
export const isSevereReport = ({ severity }) => severity === 3;

const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;

/**
 * Where a report is made: at its pin, or else at the device's recent position.
 * @returns {{lat, lng, accuracyM, isPinned}|null} null when a pin must be placed
 */
export function resolveReportPosition({ pin, devicePosition }, now) {
  if (pin) return { ...pin, accuracyM: null, isPinned: true };
  const isRecent =
    devicePosition &&
    now - new Date(devicePosition.recordedAt) <= MAX_POSITION_AGE_MS;
  return isRecent ? { ...devicePosition, isPinned: false } : null;
}
