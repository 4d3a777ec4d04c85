import { PERSON_STATUSES } from "@portolan/rules/rollCalls.js";
import { PAGE_SIZE } from "../http/pagination.js";

const STATUS_COUNTS = PERSON_STATUSES.map(
  (status) => `'${status}', count(*) FILTER (WHERE status = '${status}')`,
).join(", ");

const ROLL_CALL_COLUMNS = `
  r.id, r.country, r.message, r.translations, r.started_at, r.reminded_at, r.closed_at,
  (SELECT display_name FROM users WHERE id = r.started_by) AS started_by_name,
  (SELECT display_name FROM users WHERE id = r.closed_by) AS closed_by_name,
  (SELECT json_build_object('total', count(*), ${STATUS_COUNTS})
   FROM roll_call_people WHERE roll_call_id = r.id) AS counts`;

/** Selects a roll call with its counts, as watchers see it. */
export const findRollCall = (db, orgId, id) =>
  db.queryRow(
    `SELECT ${ROLL_CALL_COLUMNS} FROM roll_calls r WHERE r.org_id = $1 AND r.id = $2`,
    [orgId, id],
  );

export const getRollCallSortKey = ({ closedAt, startedAt, id }) => [
  closedAt === null,
  startedAt,
  id,
];

/** Selects a page, open roll calls first and then the newest, and one more row for toPage. */
export const listRollCalls = (db, orgId, cursor) =>
  db.queryRows(
    `SELECT ${ROLL_CALL_COLUMNS} FROM roll_calls r
     WHERE r.org_id = $1
       ${cursor ? "AND (r.closed_at IS NULL, r.started_at, r.id) < ($2, $3, $4)" : ""}
     ORDER BY r.closed_at IS NULL DESC, r.started_at DESC, r.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [orgId, ...(cursor ?? [])],
  );

/** Cheaper than findRollCall, which counts every person. */
export const findRollCallScope = (db, orgId, id) =>
  db.queryRow(
    "SELECT org_id, country FROM roll_calls WHERE org_id = $1 AND id = $2",
    [orgId, id],
  );

export const lockRollCall = (tx, orgId, id) =>
  tx.queryRow(
    `SELECT country, reminded_at, closed_at FROM roll_calls
     WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE`,
    [orgId, id],
  );

/** @returns {Promise<boolean>} false when `id` is taken */
export async function insertRollCall(tx, watcher, rollCall, now) {
  const { id, country, message, translations } = rollCall;
  const { rowCount } = await tx.query(
    `INSERT INTO roll_calls (id, org_id, country, message, translations, started_by, started_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING`,
    [id, watcher.orgId, country, message, translations, watcher.id, now],
  );
  return rowCount === 1;
}

export const markRollCallReminded = (tx, id, now) =>
  tx.query("UPDATE roll_calls SET reminded_at = $2 WHERE id = $1", [id, now]);

/** Closes a roll call and deletes its links. */
export const markRollCallClosed = (tx, id, watcherId, now) =>
  tx.query(
    `WITH links AS (DELETE FROM roll_call_links WHERE roll_call_id = $1)
     UPDATE roll_calls SET closed_by = $2, closed_at = $3 WHERE id = $1`,
    [id, watcherId, now],
  );

export const insertLink = (db, { tokenHash, userId, rollCallId }) =>
  db.query(
    "INSERT INTO roll_call_links (token_hash, user_id, roll_call_id) VALUES ($1, $2, $3)",
    [tokenHash, userId, rollCallId],
  );

/** Selects a link whose roll call is open and whose user is an active traveller. */
export const findValidLink = (db, tokenHash) =>
  db.queryRow(
    `SELECT l.user_id, l.roll_call_id FROM roll_call_links l
     JOIN roll_calls r ON r.id = l.roll_call_id AND r.closed_at IS NULL
     JOIN users u ON u.id = l.user_id AND u.active AND u.role = 'traveller'
     WHERE l.token_hash = $1`,
    [tokenHash],
  );
