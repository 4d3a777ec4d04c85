const ANSWER_COLUMNS = "id, status, answered_at, case_id";

export const findAnswer = (db, { userId, rollCallId, id }) =>
  db.queryRow(
    `SELECT ${ANSWER_COLUMNS} FROM roll_call_answers
     WHERE user_id = $1 AND roll_call_id = $2 AND id = $3`,
    [userId, rollCallId, id],
  );

/** Selects the `source` of each of the person's answers given after `answeredAt`. */
export const listNewerAnswers = (db, { userId, rollCallId, answeredAt }) =>
  db.queryRows(
    `SELECT source FROM roll_call_answers
     WHERE user_id = $1 AND roll_call_id = $2 AND answered_at > $3`,
    [userId, rollCallId, answeredAt],
  );

export const insertAnswer = (tx, { position, ...answer }, now) =>
  tx.queryRow(
    `INSERT INTO roll_call_answers (
       user_id, roll_call_id, id, status, source, answered_at, received_at,
       lat, lng, accuracy_m, recorded_at, marked_by, note, notified_watcher_count, case_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     RETURNING ${ANSWER_COLUMNS}`,
    [
      answer.userId,
      answer.rollCallId,
      answer.id,
      answer.status,
      answer.source,
      answer.answeredAt,
      now,
      position?.lat,
      position?.lng,
      position?.accuracyM,
      position?.recordedAt,
      answer.watcher?.id,
      answer.note,
      answer.notifiedWatcherCount,
      answer.caseId,
    ],
  );

export const setCurrentAnswer = (tx, { userId, rollCallId, id, status }) =>
  tx.query(
    `UPDATE roll_call_people SET answer_id = $3, status = $4
     WHERE user_id = $1 AND roll_call_id = $2`,
    [userId, rollCallId, id, status],
  );

export const deletePositionsReceivedBefore = (db, cutoff) =>
  db.query(
    `UPDATE roll_call_answers SET lat = NULL, lng = NULL, accuracy_m = NULL, recorded_at = NULL
     WHERE lat IS NOT NULL AND received_at < $1`,
    [cutoff],
  );
