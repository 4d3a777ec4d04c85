import { ACCOUNT_COLUMNS, MEMBER_RECORDS } from "../accounts/queries.js";
import { acquireLock } from "../db/acquireLock.js";
import { PAGE_SIZE } from "../http/pagination.js";
import { buildNameCondition, toNamePage } from "./nameSearch.js";

// Followed countries and the push token are the member's own, so they are left out.
const MEMBER_COLUMNS = `${ACCOUNT_COLUMNS}, u.member_status AS status`;

/** Builds the condition on `users u` for the criteria that are defined. */
function buildCondition(orgId, criteria) {
  const { ids, excludedIds, emails, role, status, afterKey, q } = criteria;
  const values = [];
  const bindValue = (value) => `$${values.push(value)}`;
  const conditions = [
    `u.org_id = ${bindValue(orgId)}`,
    ids && `u.id = ANY (${bindValue(ids)})`,
    excludedIds && `u.id <> ALL (${bindValue(excludedIds)})`,
    emails && `u.email = ANY (${bindValue(emails)})`,
    role && `u.role = ${bindValue(role)}`,
    status && `u.member_status = ${bindValue(status)}`,
    afterKey && `u.member_search_text > ${bindValue(afterKey)}`,
    buildNameCondition(q, values),
  ];
  return { condition: conditions.filter(Boolean).join(" AND "), values };
}

export async function listMemberPage(db, orgId, criteria) {
  const { condition, values } = buildCondition(orgId, criteria);
  // Selecting the keys first lets a search scan the name index alone, and stop at a full page.
  const rows = await db.queryRows(
    `SELECT ${MEMBER_COLUMNS}, u.member_search_text AS sort_key FROM users u
     WHERE u.org_id = $1 AND u.member_search_text = ANY (ARRAY(
       SELECT u.member_search_text FROM users u WHERE ${condition}
       ORDER BY u.member_search_text LIMIT ${PAGE_SIZE + 1}))
     ORDER BY sort_key`,
    values,
  );
  return toNamePage(rows);
}

export function listMembers(db, orgId, criteria) {
  const { condition, values } = buildCondition(orgId, criteria);
  return db.queryRows(
    `SELECT ${MEMBER_COLUMNS} FROM users u WHERE ${condition}`,
    values,
  );
}

/** @returns {Promise<{total, active, invited, deactivated}>} */
export function countMembers(db, orgId, criteria) {
  const { condition, values } = buildCondition(orgId, criteria);
  return db.queryRow(
    `SELECT count(*) AS total,
       count(*) FILTER (WHERE u.member_status = 'active') AS active,
       count(*) FILTER (WHERE u.member_status = 'invited') AS invited,
       count(*) FILTER (WHERE u.member_status = 'deactivated') AS deactivated
     FROM users u WHERE ${condition}`,
    values,
  );
}

export const findMember = async (db, orgId, id) =>
  (await listMembers(db, orgId, { ids: [id] }))[0] ?? null;

/** Makes changes to one organisation's members run one at a time, until `tx` ends. */
export const lockMembers = (tx, orgId) => acquireLock(tx, `members/${orgId}`);

export const updateMembers = (db, members) =>
  db.query(
    `UPDATE users u SET
       display_name = member."displayName", role = member.role,
       locale = member.locale, phone = member.phone, active = member.active,
       feature_assistance = (member.features -> 'assistance')::boolean,
       feature_tracking = (member.features -> 'tracking')::boolean,
       feature_secure_trip = (member.features -> 'secureTrip')::boolean
     FROM ${MEMBER_RECORDS}
     WHERE u.id = member.id`,
    [JSON.stringify(members)],
  );

/** Foreign keys delete the member's own records and unlink what they did for others. */
export const deleteMember = (db, id) =>
  db.query("DELETE FROM users WHERE id = $1", [id]);
