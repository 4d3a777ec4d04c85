import { SECOND_MS } from "@portolan/rules/durations.js";
import { isStale } from "@portolan/rules/tracking.js";
import { findBlocker } from "./deviceState";

// An upload that is merely in flight is not reported as waiting.
const UPLOAD_GRACE_MS = 15 * SECOND_MS;

/** Applies the watcher's rule to what the server has acknowledged. */
const isStaleOnServer = (trackingSession, now) =>
  isStale(
    {
      intervalMin: trackingSession.acknowledgedIntervalMin,
      startedAt: trackingSession.sharedAt,
      lastFix: trackingSession.lastAcknowledgedFix,
    },
    now,
  );

/**
 * What an active session achieves at `now`. Only "live" means that watchers see it.
 * @param state the tracker's store state
 * @returns {ReturnType<typeof findBlocker>|"taskFailed"|"noSignal"|"private"|"unsent"|"starting"|"live"}
 */
export function getHealth({ trackingSession, device, hasTaskFailed }, now) {
  const blocker = device && findBlocker(device);
  if (blocker) return blocker;
  if (hasTaskFailed) return "taskFailed";
  if (isStale(trackingSession, now)) return "noSignal";

  const { sharedAt, unsentSince, lastAcknowledgedFix } = trackingSession;
  if (!sharedAt) return "private";
  const isWaiting =
    unsentSince && now - new Date(unsentSince) > UPLOAD_GRACE_MS;
  if (isWaiting || isStaleOnServer(trackingSession, now)) return "unsent";
  return lastAcknowledgedFix ? "live" : "starting";
}

export const isProblem = (health) =>
  !["live", "starting", "private"].includes(health);

/** The health that deserves a notification, or null. A short network outage does not. */
export function findHealthWarning(state, now) {
  const health = getHealth(state, now);
  if (!isProblem(health)) return null;
  const isShortOutage =
    health === "unsent" && !isStaleOnServer(state.trackingSession, now);
  return isShortOutage ? null : health;
}
