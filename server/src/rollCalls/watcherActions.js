import { isReminderAllowed } from "@portolan/rules/rollCalls.js";
import { findUser } from "../accounts/queries.js";
import { ApiError, createFieldError, requireFound } from "../http/ApiError.js";
import { publishRollCallChange } from "./frames.js";
import { rollCallMail } from "./mailTemplates.js";
import { insertPeople, listUserIdsToRemind } from "./peopleQueries.js";
import {
  insertRollCall,
  lockRollCall,
  markRollCallClosed,
  markRollCallReminded,
} from "./queries.js";
import { recordAnswer } from "./recordAnswer.js";
import { listUserIdsInCountry } from "./whereabouts.js";

async function lockOpenRollCall(tx, { orgId }, id) {
  const rollCall = requireFound(await lockRollCall(tx, orgId, id), "Roll call");
  if (rollCall.closedAt) throw new ApiError("conflict", "Roll call is closed");
  return rollCall;
}

/**
 * Starts a roll call, unless its id is taken.
 * @param rollCall parsed by newRollCallSchema
 */
export async function startRollCall({ clock, mail }, tx, watcher, rollCall) {
  const { id: rollCallId, country, addedUserIds, removedUserIds } = rollCall;
  const { orgId } = watcher;
  const now = clock.now();
  if (!(await insertRollCall(tx, watcher, rollCall, now))) return;

  const listedUserIds = await listUserIdsInCountry(tx, orgId, country, now);
  const selectedIds = new Set([...listedUserIds, ...addedUserIds]);
  for (const userId of removedUserIds) selectedIds.delete(userId);

  const userIds = await insertPeople(tx, {
    rollCallId,
    orgId,
    userIds: [...selectedIds],
  });
  const insertedIds = new Set(userIds);
  if (addedUserIds.some((id) => selectedIds.has(id) && !insertedIds.has(id))) {
    throw createFieldError(
      "addedUserIds",
      "Must be active travellers of the organisation",
    );
  }
  if (userIds.length === 0) {
    throw createFieldError(
      "country",
      "Has no traveller to ask; add some with addedUserIds",
    );
  }

  await mail.enqueue(tx, rollCallMail, userIds, { rollCallId });
  await publishRollCallChange(tx, orgId, rollCallId);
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
