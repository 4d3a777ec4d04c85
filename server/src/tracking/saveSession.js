import { clampToNow } from "@portolan/rules/fields.js";
import { findDeviceUser } from "../accounts/deviceQueries.js";
import { lockUser } from "../accounts/queries.js";
import { requireFeature } from "../accounts/requireFeature.js";
import { ApiError, requireFound } from "../http/ApiError.js";
import { publishSessionChanges } from "./frames.js";
import { SESSION_COLUMNS } from "./queries.js";

/** Serialises the user's session changes with each other and with access changes. */
async function lockTraveller(tx, userId, deviceId) {
  await lockUser(tx, userId);
  const user = await findDeviceUser(tx, deviceId);
  if (user?.role !== "traveller") {
    throw new ApiError("unauthenticated", "Access changed during the request");
  }
  return user;
}

/** Only a `sharedAt` later than the stored one is a new consent. */
function resolveSharing(stored, sharedAt, user) {
  if (sharedAt === null) return { sharedAt: stored.sharedAt, isShared: false };
  const isNewConsent =
    sharedAt && (!stored.sharedAt || new Date(sharedAt) > stored.sharedAt);
  return isNewConsent
    ? { sharedAt: new Date(sharedAt), isShared: user.features.tracking }
    : stored;
}

/** The phone's stop time replaces a later stop by the server, and nothing else. */
function resolveStop(stored, stoppedAt, now) {
  if (!stoppedAt || stored.stopReason === "traveller") return stored;
  const stopTime = Math.max(clampToNow(stoppedAt, now), stored.startedAt);
  return stored.stoppedAt && stored.stoppedAt <= stopTime
    ? stored
    : { stoppedAt: new Date(stopTime), stopReason: "traveller" };
}

/** A session that arrives after a newer one stops where that one started. */
async function findReplacement(tx, userId, startedAt) {
  const { stoppedAt } = await tx.queryRow(
    `SELECT min(started_at) AS stopped_at FROM tracking_sessions
     WHERE user_id = $1 AND started_at > $2`,
    [userId, startedAt],
  );
  return { startedAt, stoppedAt, stopReason: stoppedAt && "replaced" };
}

const stopOlderSessions = (tx, userId, startedAt) =>
  tx.queryRows(
    `UPDATE tracking_sessions SET stopped_at = $2, stop_reason = 'replaced'
     WHERE user_id = $1 AND stopped_at IS NULL AND started_at <= $2
     RETURNING id`,
    [userId, startedAt],
  );

async function insertSession(tx, user, input, now) {
  const startedAt = clampToNow(input.startedAt, now);
  const replacement = await findReplacement(tx, user.id, startedAt);
  const stop = resolveStop(replacement, input.stoppedAt, now);
  const { sharedAt = user.features.tracking ? startedAt : null } = input;
  const sharing = resolveSharing({ sharedAt: null }, sharedAt, user);

  await publishSessionChanges(
    tx,
    await stopOlderSessions(tx, user.id, startedAt),
  );
  return tx.queryRow(
    `INSERT INTO tracking_sessions (
       id, user_id, org_id, device_id, interval_min, shortest_interval_min,
       started_at, stopped_at, stop_reason, shared_at, is_shared)
     VALUES ($1, $2, $3, $4, $5, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${SESSION_COLUMNS}`,
    [
      input.id,
      user.id,
      user.orgId,
      input.deviceId,
      input.intervalMin,
      startedAt,
      stop.stoppedAt,
      stop.stopReason,
      sharing.sharedAt,
      sharing.isShared,
    ],
  );
}

function updateSession(tx, user, stored, input, now) {
  const stop = resolveStop(stored, input.stoppedAt, now);
  const sharing = resolveSharing(stored, input.sharedAt, user);
  return tx.queryRow(
    `UPDATE tracking_sessions SET
       interval_min = $2, shortest_interval_min = least(shortest_interval_min, $2),
       stopped_at = $3, stop_reason = $4, shared_at = $5, is_shared = $6
     WHERE id = $1
     RETURNING ${SESSION_COLUMNS}`,
    [
      stored.id,
      stored.stoppedAt ? stored.intervalMin : input.intervalMin,
      stop.stoppedAt,
      stop.stopReason,
      sharing.sharedAt,
      sharing.isShared,
    ],
  );
}

/**
 * Starts, changes or stops a traveller's session.
 * @param input parsed by sessionSchema, with `id`, `userId` and `deviceId`
 */
export async function saveSession(tx, input, now) {
  const user = await lockTraveller(tx, input.userId, input.deviceId);
  const stored = await tx.queryRow(
    "SELECT * FROM tracking_sessions WHERE user_id = $1 AND id = $2 FOR NO KEY UPDATE",
    [user.id, input.id],
  );
  if (!input.stoppedAt && !stored?.stoppedAt)
    requireFeature(user, "secureTrip");

  const session = stored
    ? await updateSession(tx, user, stored, input, now)
    : await insertSession(tx, user, input, now);
  // The insert returns nothing when the id is another user's.
  await publishSessionChanges(tx, [requireFound(session, "Session")]);
  return session;
}
