import { USER_COLUMNS } from "./queries.js";

const SIGNED_IN_DEVICES = `
  devices d
  JOIN users u ON u.id = d.user_id AND u.active AND d.revoked_at IS NULL
  JOIN organisations o ON o.id = u.org_id`;

/** Returns the device's user, or null when it is revoked or the user is inactive. */
export const findDeviceUser = (db, deviceId) =>
  db.queryRow(
    {
      name: "findDeviceUser",
      text: `SELECT ${USER_COLUMNS} FROM ${SIGNED_IN_DEVICES} WHERE d.id = $1`,
    },
    [deviceId],
  );

/** Like findDeviceUser for many devices; returns a Map keyed by device id. */
export async function listDeviceUsers(db, deviceIds) {
  const rows = await db.queryRows(
    `SELECT d.id AS device_id, ${USER_COLUMNS}
     FROM ${SIGNED_IN_DEVICES} WHERE d.id = ANY ($1)`,
    [deviceIds],
  );
  return new Map(rows.map(({ deviceId, ...user }) => [deviceId, user]));
}

export const listUnrevokedDevices = (db, userId) =>
  db.queryRows(
    `SELECT kind, last_used_at FROM devices
     WHERE user_id = $1 AND revoked_at IS NULL`,
    [userId],
  );

export const insertDevice = (db, { userId, kind, refreshTokenHash }, now) =>
  db.queryRow(
    `INSERT INTO devices (user_id, kind, refresh_token_hash, last_used_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [userId, kind, refreshTokenHash, now],
  );

export const findDevice = (db, refreshTokenHash) =>
  db.queryRow(
    "SELECT id, kind, last_used_at FROM devices WHERE refresh_token_hash = $1",
    [refreshTokenHash],
  );

export const markDeviceUsed = (db, deviceId, now) =>
  db.query("UPDATE devices SET last_used_at = $2 WHERE id = $1", [
    deviceId,
    now,
  ]);

/** Revokes, at time $1, the devices that match `condition`. */
const buildRevocationSql = (condition) => `
  WITH revoked AS (
    UPDATE devices SET revoked_at = $1 WHERE revoked_at IS NULL AND ${condition}
    RETURNING user_id, id)
  UPDATE users SET push_token = NULL WHERE (id, push_device_id) IN (TABLE revoked)`;

export const revokeDevice = (db, deviceId, now) =>
  db.query(buildRevocationSql("id = $2"), [now, deviceId]);

/** Signs `userIds` out of every device but `keptDeviceId`. */
export const revokeDevices = (db, userIds, now, keptDeviceId = null) =>
  db.query(
    buildRevocationSql("user_id = ANY ($2) AND id IS DISTINCT FROM $3"),
    [now, userIds, keptDeviceId],
  );

export const deleteDevicesUnusedSince = (db, cutoff) =>
  db.query("DELETE FROM devices WHERE last_used_at < $1", [cutoff]);
