/** The API's user record, from `users u JOIN organisations o`. */
export const USER_COLUMNS = `
  u.id, u.org_id, u.role, u.email, u.display_name, u.locale, u.phone, u.active,
  u.followed_countries, u.push_token,
  json_build_object(
    'assistance', u.feature_assistance,
    'tracking', u.feature_tracking,
    'secureTrip', u.feature_secure_trip
  ) AS features,
  json_build_object(
    'id', o.id, 'name', o.name, 'assistancePhone', o.assistance_phone
  ) AS organisation`;

const SIGNED_IN_DEVICES = `
  devices d
  JOIN users u ON u.id = d.user_id AND u.active AND d.revoked_at IS NULL
  JOIN organisations o ON o.id = u.org_id`;

export const findUser = (db, userId) =>
  db.queryRow(
    `SELECT ${USER_COLUMNS}
     FROM users u JOIN organisations o ON o.id = u.org_id
     WHERE u.id = $1`,
    [userId],
  );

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

/** Returns the ids of an organisation's active users with `role`. */
export async function listUserIdsByRole(db, orgId, role) {
  const rows = await db.queryRows(
    "SELECT id FROM users WHERE org_id = $1 AND role = $2 AND active",
    [orgId, role],
  );
  return rows.map((row) => row.id);
}

export const findCredentials = (db, email) =>
  db.queryRow(
    "SELECT id, password_hash FROM users WHERE email = $1 AND active",
    [email],
  );

export const insertOrganisation = (db, { name, assistancePhone }) =>
  db.queryRow(
    `INSERT INTO organisations (name, assistance_phone) VALUES ($1, $2)
     RETURNING id, name, assistance_phone`,
    [name, assistancePhone],
  );

/** The rows of a JSON array of users in parameter $1, named `member`. */
export const MEMBER_RECORDS = `
  json_to_recordset($1) AS member (
    id uuid, role text, email text, "passwordHash" text, "displayName" text,
    locale text, phone text, features jsonb, active boolean)`;

/**
 * @param members parsed by newMemberSchema, each with an optional `passwordHash`
 * @returns {Promise<{id, role, status}[]>} the users whose email was not taken
 */
export const insertUsers = (db, orgId, members) =>
  db.queryRows(
    `INSERT INTO users (
       org_id, role, email, password_hash, display_name, locale, phone,
       feature_assistance, feature_tracking, feature_secure_trip)
     SELECT $2, role, email, "passwordHash", "displayName", locale, phone,
       coalesce((features -> 'assistance')::boolean, true),
       coalesce((features -> 'tracking')::boolean, true),
       coalesce((features -> 'secureTrip')::boolean, true)
     FROM ${MEMBER_RECORDS}
     ON CONFLICT (email) DO NOTHING
     RETURNING id, role, member_status AS status`,
    [JSON.stringify(members), orgId],
  );

/** Like insertUsers for one; returns the user, or null when the email is taken. */
export async function insertUser(db, orgId, member) {
  const [row] = await insertUsers(db, orgId, [member]);
  return row ? findUser(db, row.id) : null;
}

/** Applies the fields that `changes` has; `pushToken` and `phone` may be null. */
export const updateProfile = (db, userId, changes) =>
  db.query(
    `UPDATE users SET
       locale = coalesce($2, locale),
       followed_countries = coalesce($3, followed_countries),
       push_token = CASE WHEN $4 THEN $5 ELSE push_token END,
       phone = CASE WHEN $6 THEN $7 ELSE phone END
     WHERE id = $1`,
    [
      userId,
      changes.locale,
      changes.followedCountries,
      changes.pushToken !== undefined,
      changes.pushToken,
      changes.phone !== undefined,
      changes.phone,
    ],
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

export const revokeDevice = (db, deviceId, now) =>
  db.query("UPDATE devices SET revoked_at = $2 WHERE id = $1", [deviceId, now]);

/** Signs `userIds` out of every device but `keptDeviceId`. */
export const revokeDevices = (db, userIds, now, keptDeviceId = null) =>
  db.query(
    `WITH revoked AS (
       UPDATE devices SET revoked_at = $2
       WHERE user_id = ANY ($1) AND revoked_at IS NULL AND id IS DISTINCT FROM $3
       RETURNING user_id, kind)
     UPDATE users SET push_token = NULL
     WHERE id IN (SELECT user_id FROM revoked WHERE kind = 'phone')`,
    [userIds, now, keptDeviceId],
  );

export const deleteDevicesUnusedSince = (db, cutoff) =>
  db.query("DELETE FROM devices WHERE last_used_at < $1", [cutoff]);
