import { isReminderAllowed } from "@portolan/rules/rollCalls.js";
import { findUser } from "../accounts/queries.js";
import { ApiError, createFieldError, requireFound } from "../http/ApiError.js";
import { askPeople } from "./askPeople.js";
import { publishRollCallChange } from "./frames.js";
import { rollCallMail } from "./mailTemplates.js";
import { listUserIdsToRemind } from "./peopleQueries.js";
import {
  insertRollCall,
  lockRollCall,
  markRollCallClosed,
  markRollCallReminded,
} from "./queries.js";
import { recordAnswer } from "./recordAnswer.js";

async function lockOpenRollCall(tx, { orgId }, id) {
  const rollCall = requireFound(await lockRollCall(tx, orgId, id), "Roll call");
  if (rollCall.closedAt) throw new ApiError("conflict", "Roll call is closed");
  return rollCall;
}

/**
 * Starts a roll call, unless its id is taken.
 * @param input parsed by newRollCallSchema
 */
export async function startRollCall(context, tx, watcher, input) {
  if (!(await insertRollCall(tx, watcher, input, context.clock.now()))) return;

  const askedCount = await askPeople(context, tx, watcher, input);
  if (askedCount === 0) {
    throw createFieldError(
      "country",
      "Has no traveller to ask; add some with addedUserIds",
    );
  }
}

/**
 * Extends an open roll call to the people that it has not asked yet.
 * @param changes parsed by recipientChangesSchema
 */
export async function extendRollCall(context, tx, watcher, id, changes) {
  const { country } = await lockOpenRollCall(tx, watcher, id);
  await askPeople(context, tx, watcher, { ...changes, id, country });
}

export async function sendReminder({ clock, mail }, tx, watcher, rollCallId) {
  const rollCall = await lockOpenRollCall(tx, watcher, rollCallId);
  const now = clock.now();
  if (!isReminderAllowed(rollCall, now)) return;

  const userIds = await listUserIdsToRemind(tx, rollCallId);
  await mail.enqueue(tx, rollCallMail, userIds, {
    rollCallId,
    isReminder: true,
  });
  await markRollCallReminded(tx, rollCallId, now);
  await publishRollCallChange(tx, watcher.orgId, rollCallId);
}

/** @param mark parsed by markSchema, with `rollCallId` */
export async function markPerson(context, tx, watcher, mark) {
  await lockOpenRollCall(tx, watcher, mark.rollCallId);
  const traveller = requireFound(
    await findUser(tx, mark.userId),
    "Roll call participant",
  );
  return recordAnswer(context, tx, traveller, {
    ...mark,
    source: "watcher",
    watcher,
  });
}

export async function closeRollCall({ clock }, tx, watcher, rollCallId) {
  const { closedAt } = requireFound(
    await lockRollCall(tx, watcher.orgId, rollCallId),
    "Roll call",
  );
  if (closedAt) return;
  await markRollCallClosed(tx, rollCallId, watcher.id, clock.now());
  await publishRollCallChange(tx, watcher.orgId, rollCallId);
}
