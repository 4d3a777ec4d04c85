import { ESCALATION_DELAY_MS } from "@portolan/rules/assistance.js";
import { clampToNow } from "@portolan/rules/fields.js";
import { requireFeature } from "../accounts/requireFeature.js";
import { acquireLock } from "../db/acquireLock.js";
import { requireFound } from "../http/ApiError.js";
import { insertSharedPosition } from "../tracking/insertSharedPosition.js";
import { publishMessage } from "./caseFrames.js";
import { getEscalationDueTimes, markCaseOpen } from "./caseTransitions.js";
import { findRepeatedMessage } from "./findRepeatedMessage.js";
import { applyTravellerMessage, insertMessage } from "./messageQueries.js";

/** Locks the traveller's unclosed case or, failing that, their closed case `caseId`. */
const lockTargetCase = (tx, userId, caseId) =>
  tx.queryRow(
    {
      name: "lockTargetCase",
      text: `
        SELECT id, status FROM cases
        WHERE user_id = $1 AND (status <> 'closed' OR id = $2)
          AND NOT EXISTS (SELECT FROM cases WHERE id = $2 AND user_id <> $1)
        ORDER BY status = 'closed' LIMIT 1 FOR NO KEY UPDATE`,
    },
    [userId, caseId],
  );

/** @returns the new case's id and status, or null when `caseId` is taken */
const insertCase = (tx, user, caseId, now) =>
  tx.queryRow(
    `INSERT INTO cases (
       id, org_id, user_id, opened_at, waiting_since,
       operator_mail_due_at, admin_mail_due_at)
     VALUES ($1, $2, $3, $4, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING RETURNING id, status`,
    [caseId, user.orgId, user.id, now, ...getEscalationDueTimes(now)],
  );

/** Joins, reopens or creates the case that receives a message, and returns its id. */
async function openCase({ sweeps }, tx, user, caseId, now) {
  const target = await lockTargetCase(tx, user.id, caseId);
  if (target && target.status !== "closed") return target.id;

  if (target) await markCaseOpen(tx, caseId, { type: "reopened" }, now);
  else requireFound(await insertCase(tx, user, caseId, now), "Case");
  await sweeps.requestRun(tx, ESCALATION_DELAY_MS.operator);
  return caseId;
}

function normalizeMessage(message, now) {
  const hasPosition = message.lat !== null;
  const recordedAt = message.recordedAt ?? message.sentAt;
  return {
    ...message,
    sentAt: clampToNow(message.sentAt, now),
    recordedAt: hasPosition ? clampToNow(recordedAt, now) : null,
    accuracyM: hasPosition ? message.accuracyM : null,
  };
}

/**
 * Stores a traveller's message in their unclosed case, or else reopens or creates
 * case `caseId`. A repeat returns the stored message whatever the plan is now.
 * @param message parsed by travellerMessageSchema
 * @returns the stored message, with the real `caseId`
 */
export async function addTravellerMessage(context, tx, user, caseId, message) {
  // A first message has no case row to lock.
  await acquireLock(tx, `cases/${user.id}`);
  const repeated = await findRepeatedMessage(tx, user, message.id);
  if (repeated) return repeated;
  requireFeature(user, "assistance");

  const now = context.clock.now();
  const targetCaseId = await openCase(context, tx, user, caseId, now);
  const normalized = normalizeMessage(message, now);
  const stored = requireFound(
    await insertMessage(tx, targetCaseId, user, normalized, now),
    "Message",
  );
  await applyTravellerMessage(tx, stored.id);
  if (stored.lat !== null) await insertSharedPosition(tx, user.id, stored);
  await publishMessage(tx, { orgId: user.orgId, userId: user.id }, stored);
  return stored;
}
