/** The fields of `users u` that both the member and their admins see. */
export const ACCOUNT_COLUMNS = `
  u.id, u.org_id, u.role, u.email, u.display_name, u.locale, u.phone, u.active,
  json_build_object(
    'assistance', u.feature_assistance,
    'tracking', u.feature_tracking,
    'secureTrip', u.feature_secure_trip
  ) AS features`;

/** The API's user record, from `users u JOIN organisations o`. */
export const USER_COLUMNS = `${ACCOUNT_COLUMNS}, u.followed_countries, u.push_token,
  json_build_object(
    'id', o.id, 'name', o.name, 'assistancePhone', o.assistance_phone
  ) AS organisation`;

export const findUser = (db, userId) =>
  db.queryRow(
    `SELECT ${USER_COLUMNS}
     FROM users u JOIN organisations o ON o.id = u.org_id
     WHERE u.id = $1`,
    [userId],
  );

/** Returns the ids of an organisation's active users with `role`. */
export async function listUserIdsByRole(db, orgId, role) {
  const rows = await db.queryRows(
    "SELECT id FROM users WHERE org_id = $1 AND role = $2 AND active",
    [orgId, role],
  );
  return rows.map((row) => row.id);
}

/**
 * Serialises `tx` with changes to the user's access.
 * @returns {Promise<{passwordHash: string|null}|null>} the state after any that it waited for
 */
export const lockUser = (tx, userId) =>
  tx.queryRow(
    "SELECT password_hash FROM users WHERE id = $1 FOR NO KEY UPDATE",
    [userId],
  );

export const findCredentials = (db, email) =>
  db.queryRow(
    "SELECT id, password_hash FROM users WHERE email = $1 AND active",
    [email],
  );

/** The rows of a JSON array of users in parameter $1, named `member`. */
export const MEMBER_RECORDS = `
  json_to_recordset($1) AS member (
    id uuid, role text, email text, "passwordHash" text, "displayName" text,
    locale text, phone text, features jsonb, active boolean)`;

/**
 * @param members parsed by newMemberSchema, each with an optional `id` and `passwordHash`
 * @returns {Promise<{id, email, role, status}[]>} the users whose id and email were not taken
 */
export const insertUsers = (db, orgId, members) =>
  db.queryRows(
    `INSERT INTO users (
       id, org_id, role, email, password_hash, display_name, locale, phone,
       feature_assistance, feature_tracking, feature_secure_trip)
     SELECT coalesce(id, gen_random_uuid()), $2, role, email, "passwordHash",
       "displayName", locale, phone,
       coalesce((features -> 'assistance')::boolean, true),
       coalesce((features -> 'tracking')::boolean, true),
       coalesce((features -> 'secureTrip')::boolean, true)
     FROM ${MEMBER_RECORDS}
     ON CONFLICT DO NOTHING
     RETURNING id, email, role, member_status AS status`,
    [JSON.stringify(members), orgId],
  );

/** Takes `pushToken` from any user but `userId`, and returns their ids. */
export async function releasePushToken(db, pushToken, userId) {
  const rows = await db.queryRows(
    "UPDATE users SET push_token = NULL WHERE push_token = $1 AND id <> $2 RETURNING id",
    [pushToken, userId],
  );
  return rows.map((row) => row.id);
}

/** Applies the fields that `changes` has; `pushToken` and `phone` may be null. */
export const updateProfile = (db, { userId, deviceId }, changes) =>
  db.query(
    `UPDATE users SET
       locale = coalesce($2, locale),
       followed_countries = coalesce($3, followed_countries),
       push_token = CASE WHEN $4 THEN $5 ELSE push_token END,
       push_device_id = CASE WHEN $4 THEN $8 ELSE push_device_id END,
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
      deviceId,
    ],
  );
