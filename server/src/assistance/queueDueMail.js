import { listUserIdsByRole } from "../accounts/queries.js";
import { TEMPLATE_BY_ROLE } from "./mailTemplates.js";

/** Clears the due time of `role`'s mail, which only one transaction can do per case. */
const claimDueCases = (tx, role, now) =>
  tx.queryRows(
    `UPDATE cases SET ${role}_mail_due_at = NULL
     WHERE id IN (
       SELECT id FROM cases WHERE ${role}_mail_due_at <= $1
       ORDER BY id FOR NO KEY UPDATE)
     RETURNING id, org_id, user_id`,
    [now],
  );

/** Queues the escalations and reply reminders that are due at `now`, once each. */
export async function queueDueMail({ db, mail }, now) {
  for (const [role, template] of Object.entries(TEMPLATE_BY_ROLE)) {
    await db.transaction(async (tx) => {
      for (const { id, orgId, userId } of await claimDueCases(tx, role, now)) {
        const recipientIds =
          role === "traveller"
            ? [userId]
            : await listUserIdsByRole(tx, orgId, role);
        await mail.enqueue(tx, template, recipientIds, { caseId: id });
      }
    });
  }
}
