import { MAX_FIXES_PER_REQUEST } from "@portolan/rules/tracking.js";
import { getStreamName, KINDS, PRIORITY } from "./kinds";

/**
 * @typedef {object} OutboxItem
 * @property {number} sequence the order of writing; never reused
 * @property {string} id
 * @property {string} ownerId
 * @property {keyof KINDS} kind
 * @property {string} targetId the case, roll call, session or report that it is written to
 * @property {string|null} parentId the item that must be acknowledged first
 * @property {object} payload
 * @property {"queued"|"rejected"} status
 * @property {string|null} errorCode why the last attempt failed, or why it was rejected
 * @property {number} attempts
 * @property {number|null} nextTryAt epoch milliseconds; null means at once
 * @property {string} createdAt
 */

const ITEM_COLUMNS = `
  sequence, id, ownerId, kind, targetId, parentId, priority, stream, status,
  errorCode, attempts, nextTryAt, createdAt, payload`;

const IS_QUEUED = "ownerId = ? AND status = 'queued'";
const HAS_NO_PARENT =
  "NOT EXISTS (SELECT 1 FROM outboxItems WHERE id = item.parentId)";
const JSON_LIST = "(SELECT value FROM json_each(?))";

const parseRows = (rows) =>
  rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));

/** Inserts an item, which starts rejected when its parent is. */
export async function insertItem(tx, item) {
  const parent = await tx.queryRow(
    "SELECT errorCode FROM outboxItems WHERE id = ? AND status = 'rejected'",
    [item.parentId],
  );
  await tx.run(
    `INSERT INTO outboxItems (
       id, ownerId, kind, targetId, parentId, priority, stream, status,
       errorCode, createdAt, payload, attachment)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      item.id,
      item.ownerId,
      item.kind,
      item.targetId,
      item.parentId,
      PRIORITY[item.kind],
      getStreamName(item),
      parent ? "rejected" : "queued",
      parent?.errorCode ?? null,
      item.createdAt,
      JSON.stringify(item.payload),
      item.attachment,
    ],
  );
}

/** Moves the fix that was the newest to its session's backlog. */
export const demoteNewestFix = (tx, ownerId) =>
  tx.run(
    `UPDATE outboxItems
     SET priority = ?, stream = 'olderFix/' || targetId, nextTryAt = NULL
     WHERE ownerId = ? AND priority = ?`,
    [PRIORITY.olderFix, ownerId, PRIORITY.fix],
  );

/**
 * Lists the first queued item of each stream, most urgent first, leaving out
 * those that wait for a parent. The recursion steps from one stream to the next
 * in the index, where GROUP BY would read a whole backlog.
 */
export const listStreamHeads = (db, ownerId) =>
  db.queryRows(
    `WITH RECURSIVE streams (name) AS (
       SELECT ''
       UNION ALL
       SELECT (SELECT min(stream) FROM outboxItems WHERE ${IS_QUEUED} AND stream > name)
       FROM streams WHERE name IS NOT NULL
     )
     SELECT ownerId, kind, priority, stream, attempts, nextTryAt
     FROM streams JOIN outboxItems item ON item.sequence =
       (SELECT min(sequence) FROM outboxItems WHERE ${IS_QUEUED} AND stream = name)
     WHERE ${HAS_NO_PARENT}
     ORDER BY priority, sequence`,
    [ownerId, ownerId],
  );

/** Lists the items of a stream's next request, with their attachments. */
export const listBatch = (db, { ownerId, kind, stream }) =>
  db
    .queryRows(
      `SELECT ${ITEM_COLUMNS}, attachment FROM outboxItems item
       WHERE ${IS_QUEUED} AND stream = ? AND ${HAS_NO_PARENT}
       ORDER BY sequence LIMIT ?`,
      [ownerId, stream, kind === "fix" ? MAX_FIXES_PER_REQUEST : 1],
    )
    .then(parseRows);

/**
 * Lists the owner's items in the order of sending, each with a `count`. The oldest
 * fix of each status stands for the others.
 */
export async function listItems(db, ownerId) {
  const otherKinds = Object.keys(KINDS).filter((kind) => kind !== "fix");
  const fixes =
    "outboxItems WHERE ownerId = ? AND kind = 'fix' AND status = statuses.name";
  const rows = await db.queryRows(
    `WITH statuses (name) AS (VALUES ('queued'), ('rejected'))
     SELECT ${ITEM_COLUMNS}, (SELECT count(*) FROM ${fixes}) AS count
     FROM statuses JOIN outboxItems ON sequence = (SELECT min(sequence) FROM ${fixes})
     UNION ALL
     SELECT ${ITEM_COLUMNS}, 1 FROM outboxItems WHERE ownerId = ? AND kind IN ${JSON_LIST}`,
    [ownerId, ownerId, ownerId, JSON.stringify(otherKinds)],
  );
  // With ORDER BY, SQLite would walk the priority index through every fix.
  return parseRows(rows).sort(
    (a, b) => a.priority - b.priority || a.sequence - b.sequence,
  );
}

export async function listFixIds(db, ownerId, status) {
  const rows = await db.queryRows(
    "SELECT id FROM outboxItems WHERE ownerId = ? AND kind = 'fix' AND status = ?",
    [ownerId, status],
  );
  return rows.map((row) => row.id);
}

export async function findAttachment(db, ownerId, itemId) {
  const row = await db.queryRow(
    "SELECT attachment FROM outboxItems WHERE id = ? AND ownerId = ?",
    [itemId, ownerId],
  );
  return row?.attachment ?? null;
}

/** Deletes by sequence, so that an item written again under the same id stays. */
export const deleteAcknowledgedItems = (db, items) =>
  db.run(`DELETE FROM outboxItems WHERE sequence IN ${JSON_LIST}`, [
    JSON.stringify(items.map((item) => item.sequence)),
  ]);

/** Marks items and their children as rejected. */
export function rejectItems(db, ids, errorCode) {
  const idList = JSON.stringify(ids);
  return db.run(
    `UPDATE outboxItems SET status = 'rejected', errorCode = ?, nextTryAt = NULL
     WHERE id IN ${JSON_LIST} OR parentId IN ${JSON_LIST}`,
    [errorCode, idList, idList],
  );
}

/** Queues items again, with the parent and children that share their rejection. */
export function requeueItems(db, ids) {
  const idList = JSON.stringify(ids);
  return db.run(
    `WITH roots AS (
       SELECT id FROM outboxItems WHERE id IN ${JSON_LIST}
       OR id IN (SELECT parentId FROM outboxItems WHERE id IN ${JSON_LIST})
     )
     UPDATE outboxItems SET status = 'queued', errorCode = NULL
     WHERE status = 'rejected' AND (id IN roots OR parentId IN roots)`,
    [idList, idList],
  );
}

/** Deletes items and their children. */
export function deleteItems(db, ids) {
  const idList = JSON.stringify(ids);
  return db.run(
    `DELETE FROM outboxItems WHERE id IN ${JSON_LIST} OR parentId IN ${JSON_LIST}`,
    [idList, idList],
  );
}

export const saveFailure = (db, { sequence, attempts, nextTryAt, errorCode }) =>
  db.run(
    "UPDATE outboxItems SET attempts = ?, nextTryAt = ?, errorCode = ? WHERE sequence = ?",
    [attempts, nextTryAt, errorCode, sequence],
  );

export const clearRetryDelays = (db, ownerId, priorities) =>
  db.run(
    `UPDATE outboxItems SET nextTryAt = NULL
     WHERE ownerId = ? AND priority IN ${JSON_LIST} AND nextTryAt IS NOT NULL`,
    [ownerId, JSON.stringify(priorities)],
  );
