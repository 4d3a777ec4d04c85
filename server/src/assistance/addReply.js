import { REPLY_REMINDER_DELAY_MS } from "@portolan/rules/assistance.js";
import { clampToNow } from "@portolan/rules/fields.js";
import { requireFound } from "../http/ApiError.js";
import { publishMessage } from "./caseFrames.js";
import {
  lockCase,
  markCaseAssigned,
  requireUnclosed,
} from "./caseTransitions.js";
import { findRepeatedMessage } from "./findRepeatedMessage.js";
import { applyReply, insertMessage } from "./messageQueries.js";

/**
 * Stores an operator's reply. Replying to an open case takes it.
 * @param reply parsed by replySchema
 */
export async function addReply({ clock, sweeps }, tx, operator, caseId, reply) {
  const lockedCase = await lockCase(tx, operator, caseId);
  const repeated = await findRepeatedMessage(tx, operator, reply.id);
  if (repeated) return repeated;
  requireUnclosed(lockedCase);

  const now = clock.now();
  if (lockedCase.status === "open") {
    await markCaseAssigned(tx, caseId, operator.id, now);
  }
  const message = { ...reply, sentAt: clampToNow(reply.sentAt, now) };
  const stored = requireFound(
    await insertMessage(tx, caseId, operator, message, now),
    "Message",
  );
  await applyReply(tx, caseId, now);
  await sweeps.requestRun(tx, REPLY_REMINDER_DELAY_MS);
  await publishMessage(tx, lockedCase, stored);
  return stored;
}
