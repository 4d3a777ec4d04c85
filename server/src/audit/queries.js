import { PAGE_SIZE, toPage } from "../http/pagination.js";

/** @param {import("./recordAuditEntry.js").AuditEntry[]} entries */
export const insertAuditEntries = (db, entries, now) =>
  db.query(
    `INSERT INTO audit_entries (
       org_id, actor_id, is_host_command, action, member_id, details, recorded_at)
     SELECT "orgId", "actorId", "actorId" IS NULL, action, "memberId",
       coalesce(details, '{}'), $2
     FROM json_to_recordset($1) AS entry (
       "orgId" uuid, "actorId" uuid, action text, "memberId" uuid, details jsonb)`,
    [JSON.stringify(entries), now],
  );

/** A page of entries, newest first. */
export async function listAuditEntries(db, orgId, { memberId, cursor }) {
  const rows = await db.queryRows(
    `SELECT e.id, e.action, e.details, e.recorded_at, e.is_host_command,
       e.actor_id, (SELECT display_name FROM users WHERE id = e.actor_id) AS actor_name,
       e.member_id, (SELECT display_name FROM users WHERE id = e.member_id) AS member_name
     FROM audit_entries e
     WHERE e.org_id = $1
       AND ($2::uuid IS NULL OR e.member_id = $2)
       AND ($3::bigint IS NULL OR e.id < $3)
     ORDER BY e.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [orgId, memberId, cursor?.[0]],
  );
  return toPage(rows, ({ id }) => [id]);
}

export const deleteAuditEntriesBefore = (db, cutoff) =>
  db.query("DELETE FROM audit_entries WHERE recorded_at < $1", [cutoff]);
