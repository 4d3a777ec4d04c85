const LISTED_FAILURE_COUNT = 20;

export const findMailOutage = (db) =>
  db.queryRow("SELECT cause, started_at, last_attempt_at FROM mail_outage");

export const upsertMailOutage = (db, cause, now) =>
  db.query(
    `INSERT INTO mail_outage (cause, started_at, last_attempt_at) VALUES ($1, $2, $2)
     ON CONFLICT (is_only_row) DO UPDATE SET cause = $1, last_attempt_at = $2`,
    [cause, now],
  );

export const deleteMailOutage = (db) => db.query("DELETE FROM mail_outage");

export const findMailFailure = (db, userId) =>
  db.queryRow(
    "SELECT smtp_response, failed_at FROM mail_failures WHERE user_id = $1",
    [userId],
  );

export const upsertMailFailure = (db, userId, smtpResponse, now) =>
  db.query(
    `INSERT INTO mail_failures (user_id, smtp_response, failed_at)
     SELECT id, $2, $3 FROM users WHERE id = $1
     ON CONFLICT (user_id) DO UPDATE SET smtp_response = $2, failed_at = $3`,
    [userId, smtpResponse, now],
  );

export const deleteMailFailure = (db, userId) =>
  db.query("DELETE FROM mail_failures WHERE user_id = $1", [userId]);

/** Selects the newest failures of an organisation's active members. */
export const listMailFailures = (db, orgId) =>
  db.queryRows(
    `SELECT f.user_id, u.display_name, u.email, f.smtp_response, f.failed_at
     FROM mail_failures f JOIN users u ON u.id = f.user_id
     WHERE u.org_id = $1 AND u.active
     ORDER BY f.failed_at DESC
     LIMIT ${LISTED_FAILURE_COUNT}`,
    [orgId],
  );

/** @returns {Promise<{waitingCount: number, failureCount: number}>} */
export const countOrganisationMail = (db, orgId) =>
  db.queryRow(
    `SELECT
       (SELECT count(*) FROM queued_mail JOIN users u ON u.id = user_id
        WHERE u.org_id = $1 AND u.active) AS waiting_count,
       (SELECT count(*) FROM mail_failures JOIN users u ON u.id = user_id
        WHERE u.org_id = $1 AND u.active) AS failure_count`,
    [orgId],
  );
