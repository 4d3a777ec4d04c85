export const insertMail = (db, { template, userIds, params }, now) =>
  db.query(
    `INSERT INTO queued_mail (user_id, template_name, priority, params, queued_at)
     SELECT id, $2, $3, $4, $5 FROM users WHERE id = ANY ($1)`,
    [userIds, template.name, template.priority, JSON.stringify(params), now],
  );

export const deleteWaitingMail = (db, templateName, userIds) =>
  db.query(
    "DELETE FROM queued_mail WHERE template_name = $1 AND user_id = ANY ($2)",
    [templateName, userIds],
  );

/** Returns false when another process is delivering. The lock ends with `tx`. */
export async function tryLockDelivery(tx) {
  const { isLocked } = await tx.queryRow(
    "SELECT pg_try_advisory_xact_lock(hashtext('mail')) AS is_locked",
  );
  return isLocked;
}

/** Selects the first due mail of each priority; mail that failed least comes first. */
export const listNextMail = (db, { priorities, limitPerPriority }, now) =>
  db.queryRows(
    `SELECT mail.*
     FROM unnest($1::smallint[]) AS level (priority), LATERAL (
       SELECT id, user_id, template_name, params, queued_at, attempt_count,
         isolated_failure_count
       FROM queued_mail
       WHERE priority = level.priority AND retry_at <= $3
       ORDER BY attempt_count, id
       LIMIT $2) mail
     ORDER BY level.priority DESC, attempt_count, id`,
    [priorities, limitPerPriority, now],
  );

export const incrementAttemptCounts = (db, mail) =>
  db.query(
    "UPDATE queued_mail SET attempt_count = attempt_count + 1 WHERE id = ANY ($1)",
    [mail.map(({ id }) => id)],
  );

export const postponeMail = (db, id, retryAt) =>
  db.query(
    `UPDATE queued_mail
     SET retry_at = $2, isolated_failure_count = isolated_failure_count + 1
     WHERE id = $1`,
    [id, retryAt],
  );

export const deleteMail = (db, id) =>
  db.query("DELETE FROM queued_mail WHERE id = $1", [id]);

/** Deletes mail queued before `cutoff` and records a failure for its recipients. */
export const expireMail = (db, cutoff, now) =>
  db.query(
    `WITH expired AS (DELETE FROM queued_mail WHERE queued_at < $1 RETURNING user_id)
     INSERT INTO mail_failures (user_id, failed_at)
     SELECT DISTINCT user_id, $2::timestamptz FROM expired
     ON CONFLICT (user_id) DO UPDATE SET smtp_response = NULL, failed_at = $2`,
    [cutoff, now],
  );
