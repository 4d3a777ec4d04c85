import { PAGE_SIZE, toPage } from "../http/pagination.js";
import { buildNameCondition } from "../members/nameSearch.js";

const PREVIEW_LENGTH = 140;

const selectUnreadCount = (readerRole) => `(
  SELECT count(*) FROM case_messages
  WHERE case_id = c.id AND sender_role <> '${readerRole}'
    AND sequence > c.${readerRole}_read_sequence)`;

/** Selects the API's case record from `source`, a relation with the columns of `cases`. */
const selectCases = (source) => `
  SELECT c.id, c.org_id, c.user_id, c.status, c.assigned_to, c.opened_at,
    c.closed_at, c.outcome, c.waiting_since, c.lat, c.lng, c.accuracy_m,
    c.recorded_at, c.battery_pct,
    (SELECT display_name FROM users WHERE id = c.assigned_to) AS assignee_name,
    (SELECT json_build_object('displayName', display_name, 'locale', locale, 'phone', phone)
     FROM users WHERE id = c.user_id) AS traveller,
    (SELECT json_build_object(
       'id', id, 'sequence', sequence, 'kind', kind, 'senderRole', sender_role,
       'text', left(text, ${PREVIEW_LENGTH}))
     FROM case_messages
     WHERE case_id = c.id AND sequence = c.last_sequence) AS last_message,
    json_build_object(
      'traveller', c.traveller_read_sequence, 'operator', c.operator_read_sequence
    ) AS read_sequence,
    json_build_object(
      'traveller', ${selectUnreadCount("traveller")},
      'operator', ${selectUnreadCount("operator")}
    ) AS unread_count
  FROM ${source} c`;

const QUEUE_ORDER =
  "(c.waiting_since IS NULL), coalesce(c.waiting_since, c.opened_at), c.id";
const CLOSED_ORDER = "c.closed_at DESC, c.id DESC";

/**
 * The cases that `user` may read: a traveller's own, or an operator's organisation's.
 * @returns {{column: string, value: string}}
 */
export const getCaseScope = (user) =>
  user.role === "operator"
    ? { column: "org_id", value: user.orgId }
    : { column: "user_id", value: user.id };

export const findCase = (db, caseId) =>
  db.queryRow(
    { name: "findCase", text: `${selectCases("cases")} WHERE c.id = $1` },
    [caseId],
  );

/** @returns {Promise<{id: string}|null>} null when `user` may not read the case */
export function findReadableCase(db, user, caseId) {
  const scope = getCaseScope(user);
  return db.queryRow(
    `SELECT id FROM cases WHERE id = $1 AND ${scope.column} = $2`,
    [caseId, scope.value],
  );
}

/** A traveller's unclosed case, else the one closed last, else null. */
export const findLatestCase = (db, userId) =>
  db.queryRow(
    selectCases(`(
      SELECT * FROM cases WHERE user_id = $1
      ORDER BY closed_at DESC NULLS FIRST LIMIT 1)`),
    [userId],
  );

/** Builds the condition that the traveller of `cases c` matches `searchText`. */
const buildTravellerCondition = (searchText, values) =>
  searchText
    ? `c.user_id IN (SELECT id FROM users u WHERE ${buildNameCondition(searchText, values)})`
    : "true";

const getQueueSortKey = ({ waitingSince, openedAt, id }) => [
  waitingSince === null,
  waitingSince ?? openedAt,
  id,
];

/** Unclosed cases: unanswered ones first, then the others, each oldest first. */
export async function listUnclosedCases(
  db,
  user,
  { status, assignedTo, q, cursor },
) {
  const scope = getCaseScope(user);
  const [isAnswered, since, id] = cursor ?? [];
  const values = [scope.value, status, assignedTo, isAnswered, since, id];
  const rows = await db.queryRows(
    `${selectCases(`(
       SELECT * FROM cases c
       WHERE ${scope.column} = $1 AND status <> 'closed'
         AND ($2::text IS NULL OR status = $2)
         AND ($3::uuid IS NULL OR (assigned_to = $3 AND status = 'in_progress'))
         AND ${buildTravellerCondition(q, values)}
         AND ($4::boolean IS NULL OR (${QUEUE_ORDER}) > ($4, $5::timestamptz, $6::uuid))
       ORDER BY ${QUEUE_ORDER} LIMIT ${PAGE_SIZE + 1})`)}
     ORDER BY ${QUEUE_ORDER}`,
    values,
  );
  return toPage(rows, getQueueSortKey);
}

/** Closed cases, most recently closed first. */
export async function listClosedCases(db, user, { assignedTo, q, cursor }) {
  const scope = getCaseScope(user);
  const [closedAt, id] = cursor ?? [];
  const values = [scope.value, assignedTo, closedAt, id];
  const rows = await db.queryRows(
    `${selectCases(`(
       SELECT * FROM cases c
       WHERE ${scope.column} = $1 AND status = 'closed'
         AND ($2::uuid IS NULL OR assigned_to = $2)
         AND ${buildTravellerCondition(q, values)}
         AND ($3::timestamptz IS NULL OR (closed_at, id) < ($3, $4::uuid))
       ORDER BY ${CLOSED_ORDER} LIMIT ${PAGE_SIZE + 1})`)}
     ORDER BY ${CLOSED_ORDER}`,
    values,
  );
  return toPage(rows, (row) => [row.closedAt, row.id]);
}

export const countUnclosedCases = (db, operator) =>
  db.queryRow(
    `SELECT count(*) AS "all",
       count(*) FILTER (WHERE status = 'open') AS open,
       count(*) FILTER (WHERE assigned_to = $2) AS mine,
       max(waiting_since) FILTER (WHERE status = 'open') AS last_queued_at
     FROM cases WHERE org_id = $1 AND status <> 'closed'`,
    [operator.orgId, operator.id],
  );

export const listCaseEvents = (db, caseId) =>
  db.queryRows(
    `SELECT e.id, e.type, e.after_sequence, e.created_at, e.operator_id,
       u.display_name AS operator_name
     FROM case_events e LEFT JOIN users u ON u.id = e.operator_id
     WHERE e.case_id = $1 ORDER BY e.id`,
    [caseId],
  );

/** An organisation's active operators, each with the number of cases in progress. */
export const listOperators = (db, orgId) =>
  db.queryRows(
    `SELECT u.id, u.display_name, u.locale,
       (SELECT count(*) FROM cases
        WHERE assigned_to = u.id AND status = 'in_progress') AS case_count
     FROM users u WHERE u.org_id = $1 AND u.role = 'operator' AND u.member_status = 'active'
     ORDER BY u.display_name, u.id`,
    [orgId],
  );
