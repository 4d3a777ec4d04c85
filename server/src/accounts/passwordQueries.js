/** Stores a code in place of the user's earlier one of the same purpose. */
export const upsertPasswordCode = (
  db,
  { userId, purpose, codeHash, expiresAt },
) =>
  db.query(
    `INSERT INTO password_codes (user_id, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, purpose) DO UPDATE SET code_hash = $3, expires_at = $4`,
    [userId, purpose, codeHash, expiresAt],
  );

/** Deletes an active user's unexpired code. Returns `{userId, purpose}`, or null. */
export const consumePasswordCode = (db, { email, codeHash }, now) =>
  db.queryRow(
    `DELETE FROM password_codes c USING users u
     WHERE u.id = c.user_id AND u.email = $1 AND u.active
       AND c.code_hash = $2 AND c.expires_at > $3
     RETURNING c.user_id, c.purpose`,
    [email, codeHash, now],
  );

export const deletePasswordCodes = (db, userIds) =>
  db.query("DELETE FROM password_codes WHERE user_id = ANY ($1)", [userIds]);

export const deleteExpiredPasswordCodes = (db, now) =>
  db.query("DELETE FROM password_codes WHERE expires_at <= $1", [now]);

export const updatePasswordHash = (db, userId, passwordHash) =>
  db.query("UPDATE users SET password_hash = $2 WHERE id = $1", [
    userId,
    passwordHash,
  ]);
