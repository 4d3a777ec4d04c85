import { ApiError } from "../http/ApiError.js";
import { publishHandOver } from "./caseFrames.js";
import { findCase } from "./caseQueries.js";
import {
  markCaseAssigned,
  markCaseClosed,
  markCaseOpen,
  requireUnclosed,
} from "./caseTransitions.js";
import { hasLaterTravellerMessage } from "./messageQueries.js";

/**
 * @callback CaseAction An operator's decision on a case. A repeat changes nothing.
 * @param tx
 * @param {{lockedCase: object, operator: object, now: Date}} request
 * @param {object} input the parsed body
 */

async function createAssignedConflict(tx, caseId) {
  const { assignedTo, assigneeName } = await findCase(tx, caseId);
  return new ApiError("conflict", `The case is assigned to ${assigneeName}`, {
    reason: "assigned",
    assignedTo,
    assigneeName,
  });
}

/**
 * Takes a case or hands it over. A colleague's case moves only when
 * `takeOverFrom` names that colleague, so nobody takes it by accident.
 * @type {CaseAction}
 */
export async function assignCase(tx, { lockedCase, operator, now }, input) {
  requireUnclosed(lockedCase);
  const assigneeId = input.assignedTo ?? operator.id;
  if (lockedCase.assignedTo === assigneeId) return;
  const replaceableIds = [null, operator.id, input.takeOverFrom];
  if (!replaceableIds.includes(lockedCase.assignedTo)) {
    throw await createAssignedConflict(tx, lockedCase.id);
  }
  await markCaseAssigned(tx, lockedCase.id, assigneeId, now);
  if (assigneeId === operator.id) return;
  await publishHandOver(tx, assigneeId, {
    caseId: lockedCase.id,
    operatorName: operator.displayName,
  });
}

/** @type {CaseAction} */
export async function releaseCase(tx, { lockedCase, operator, now }) {
  requireUnclosed(lockedCase);
  if (lockedCase.status === "open") return;
  if (lockedCase.assignedTo !== operator.id) {
    throw await createAssignedConflict(tx, lockedCase.id);
  }
  const transition = { type: "released", operatorId: operator.id };
  await markCaseOpen(tx, lockedCase.id, transition, now);
}

/** @type {CaseAction} */
export async function closeCase(tx, { lockedCase, operator, now }, input) {
  const { outcome, lastSeenMessageId } = input;
  if (lockedCase.status === "closed") return;
  if (
    lastSeenMessageId &&
    (await hasLaterTravellerMessage(tx, lockedCase.id, lastSeenMessageId))
  ) {
    throw new ApiError(
      "conflict",
      "The traveller wrote after lastSeenMessageId",
      { reason: "unseen_message" },
    );
  }
  const closure = { operatorId: operator.id, outcome };
  await markCaseClosed(tx, lockedCase.id, closure, now);
}
