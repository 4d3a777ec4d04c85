import { markCaseOpen } from "./caseTransitions.js";

/** Returns to the queue the cases of those `userIds` who are no longer active operators. */
export async function releaseOrphanedCases(tx, userIds, now) {
  const orphanedCases = await tx.queryRows(
    `SELECT c.id, c.assigned_to FROM cases c JOIN users u ON u.id = c.assigned_to
     WHERE c.assigned_to = ANY ($1) AND c.status = 'in_progress'
       AND NOT (u.active AND u.role = 'operator')
     ORDER BY c.id FOR NO KEY UPDATE OF c`,
    [userIds],
  );
  for (const { id, assignedTo } of orphanedCases) {
    const transition = { type: "released", operatorId: assignedTo };
    await markCaseOpen(tx, id, transition, now);
  }
}
