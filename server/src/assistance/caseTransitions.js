import { ESCALATION_DELAY_MS } from "@portolan/rules/assistance.js";
import { ApiError, requireFound } from "../http/ApiError.js";
import { publishCaseChange } from "./caseFrames.js";
import { getCaseScope } from "./caseQueries.js";

/** Locks a case that `user` may read until `tx` ends, or throws 404. */
export async function lockCase(tx, user, caseId) {
  const scope = getCaseScope(user);
  const lockedCase = await tx.queryRow(
    `SELECT id, org_id, user_id, status, assigned_to FROM cases
     WHERE id = $1 AND ${scope.column} = $2 FOR NO KEY UPDATE`,
    [caseId, scope.value],
  );
  return requireFound(lockedCase, "Case");
}

export function requireUnclosed({ status }) {
  if (status === "closed") {
    throw new ApiError("conflict", "The case is closed", { reason: "closed" });
  }
}

/** @returns {[Date, Date]} when operators and admins are mailed about a case queued at `now` */
export const getEscalationDueTimes = (now) => [
  new Date(now.getTime() + ESCALATION_DELAY_MS.operator),
  new Date(now.getTime() + ESCALATION_DELAY_MS.admin),
];

async function recordTransition(tx, caseId, { type, operatorId }, now) {
  await tx.query(
    `INSERT INTO case_events (case_id, after_sequence, type, operator_id, created_at)
     SELECT id, last_sequence, $2, $3, $4 FROM cases WHERE id = $1`,
    [caseId, type, operatorId, now],
  );
  await publishCaseChange(tx, caseId);
}

/** Throws 404 unless `operatorId` is an active operator of the case's organisation. */
export async function markCaseAssigned(tx, caseId, operatorId, now) {
  // FOR SHARE makes a concurrent deactivation wait, so that it releases this case too.
  const assigned = await tx.queryRow(
    `UPDATE cases SET status = 'in_progress', assigned_to = $2,
       operator_mail_due_at = NULL, admin_mail_due_at = NULL
     WHERE id = $1 AND org_id = (
       SELECT org_id FROM users
       WHERE id = $2 AND role = 'operator' AND member_status = 'active' FOR SHARE)
     RETURNING id`,
    [caseId, operatorId],
  );
  requireFound(assigned, "Operator");
  await recordTransition(tx, caseId, { type: "assigned", operatorId }, now);
}

/**
 * Returns a case to the queue, where it escalates like a new one.
 * @param {{type: "released"|"reopened", operatorId?: string}} transition
 */
export async function markCaseOpen(tx, caseId, transition, now) {
  await tx.query(
    `UPDATE cases SET status = 'open', assigned_to = NULL, closed_at = NULL,
       outcome = NULL, waiting_since = coalesce(waiting_since, $2),
       operator_mail_due_at = $3, admin_mail_due_at = $4
     WHERE id = $1`,
    [caseId, now, ...getEscalationDueTimes(now)],
  );
  await recordTransition(tx, caseId, transition, now);
}

export async function markCaseClosed(tx, caseId, { operatorId, outcome }, now) {
  await tx.query(
    `UPDATE cases SET status = 'closed', closed_at = $2, outcome = $3,
       waiting_since = NULL, operator_mail_due_at = NULL, admin_mail_due_at = NULL
     WHERE id = $1`,
    [caseId, now, outcome],
  );
  await recordTransition(tx, caseId, { type: "closed", operatorId }, now);
}
