import { buildNameCondition } from "../members/nameSearch.js";

const JOIN_CURRENT_ANSWER = `
  LEFT JOIN roll_call_answers a
    ON (a.user_id, a.roll_call_id, a.id) = (p.user_id, p.roll_call_id, p.answer_id)`;

/** A roll call as user $1 sees it, with their own current answer only. */
const SELECT_OWN_ROLL_CALLS = `
  SELECT r.id, r.country, r.message, r.translations, r.started_at, r.reminded_at, r.closed_at,
    p.status, a.source, a.answered_at, a.case_id,
    coalesce(a.notified_watcher_count, 0) AS notified_watcher_count,
    a.lat IS NOT NULL AS has_position
  FROM roll_call_people p JOIN roll_calls r ON r.id = p.roll_call_id ${JOIN_CURRENT_ANSWER}
  WHERE p.user_id = $1`;

const toUserIds = (rows) => rows.map(({ userId }) => userId);

/** Appends those of `userIds` who are not in the roll call, by name, and returns their ids. */
export const insertPeople = (tx, rollCallId, userIds) =>
  tx
    .queryRows(
      `INSERT INTO roll_call_people (user_id, roll_call_id, name_index)
       SELECT id, $1, row_number() OVER (ORDER BY member_search_text) + (
         SELECT coalesce(max(name_index), 0) FROM roll_call_people WHERE roll_call_id = $1)
       FROM users WHERE id = ANY ($2)
       ON CONFLICT DO NOTHING RETURNING user_id`,
      [rollCallId, userIds],
    )
    .then(toUserIds);

export const lockPerson = (tx, userId, rollCallId) =>
  tx.queryRow(
    `SELECT p.status, p.name_index, r.country
     FROM roll_call_people p JOIN roll_calls r ON r.id = p.roll_call_id
     WHERE p.user_id = $1 AND p.roll_call_id = $2 FOR NO KEY UPDATE OF p`,
    [userId, rollCallId],
  );

/** Selects every person's status, in the board's order. */
export const listStatuses = (db, rollCallId) =>
  db.queryRows(
    `SELECT user_id, status FROM roll_call_people
     WHERE roll_call_id = $1 ORDER BY status, name_index`,
    [rollCallId],
  );

export const getPersonSortKey = ({ status, nameIndex }) => [status, nameIndex];

/** Selects people with their current answer, in the board's order; all of them by default. */
export function listPeople(
  db,
  rollCallId,
  { status = null, searchText = "", cursor = [null, null], limit = null } = {},
) {
  const values = [rollCallId, status, ...cursor, limit];
  return db.queryRows(
    `SELECT p.user_id, u.display_name, u.email, u.phone, p.status, p.name_index,
       a.source, a.answered_at, a.lat, a.lng, a.accuracy_m, a.recorded_at, a.note,
       a.case_id IS NOT NULL AS has_case,
       (SELECT display_name FROM users WHERE id = a.marked_by) AS marked_by_name,
       EXISTS (SELECT FROM mail_failures WHERE user_id = p.user_id) AS has_mail_failure
     FROM roll_call_people p JOIN users u ON u.id = p.user_id ${JOIN_CURRENT_ANSWER}
     WHERE p.roll_call_id = $1
       AND ($2::roll_call_status IS NULL OR p.status = $2)
       AND ${buildNameCondition(searchText, values)}
       AND ($3::roll_call_status IS NULL OR (p.status, p.name_index) > ($3, $4))
     ORDER BY p.status, p.name_index LIMIT $5`,
    values,
  );
}

/** The ids of people who have not answered and whose previous mail has left the queue. */
export const listUserIdsToRemind = (db, rollCallId) =>
  db
    .queryRows(
      `SELECT p.user_id FROM roll_call_people p
       WHERE p.roll_call_id = $1 AND p.status = 'waiting' AND NOT EXISTS (
         SELECT FROM queued_mail m
         WHERE m.user_id = p.user_id AND m.params ->> 'rollCallId' = p.roll_call_id::text)`,
      [rollCallId],
    )
    .then(toUserIds);

export const listOwnOpenRollCalls = (db, userId) =>
  db.queryRows(
    `${SELECT_OWN_ROLL_CALLS} AND r.closed_at IS NULL ORDER BY r.started_at DESC`,
    [userId],
  );

export const findOwnRollCall = (db, userId, rollCallId) =>
  db.queryRow(`${SELECT_OWN_ROLL_CALLS} AND r.id = $2`, [userId, rollCallId]);

/** Selects what the watchers' mail says of a person who asked for help. */
export const findHelpRequest = (db, rollCallId, nameIndex) =>
  db.queryRow(
    `SELECT u.display_name, u.phone, p.status, r.country, a.case_id IS NOT NULL AS has_case
     FROM roll_call_people p
     JOIN roll_call_answers a USING (user_id, roll_call_id)
     JOIN roll_calls r ON r.id = p.roll_call_id JOIN users u ON u.id = p.user_id
     WHERE p.roll_call_id = $1 AND p.name_index = $2 AND a.status = 'need_help'
     ORDER BY has_case DESC LIMIT 1`,
    [rollCallId, nameIndex],
  );
