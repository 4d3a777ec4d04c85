import { createFieldError } from "../http/ApiError.js";
import { publishRollCallChange } from "./frames.js";
import { rollCallMail } from "./mailTemplates.js";
import { insertPeople } from "./peopleQueries.js";
import { listUserIdsInCountry } from "./whereabouts.js";
import { countTravellers } from "./whereaboutsQueries.js";

async function requireActiveTravellers(tx, orgId, userIds) {
  if ((await countTravellers(tx, orgId, userIds)) < new Set(userIds).size) {
    throw createFieldError(
      "addedUserIds",
      "Must be active travellers of the organisation",
    );
  }
}

/**
 * Asks the people in `country`, with the watcher's exceptions, that roll call `id`
 * has not asked yet. `tx` must have inserted or locked the roll call.
 * @returns {Promise<number>} how many people were asked
 */
export async function askPeople(
  { clock, mail },
  tx,
  { orgId },
  { id: rollCallId, country, addedUserIds, removedUserIds },
) {
  await requireActiveTravellers(tx, orgId, addedUserIds);
  const unaskedUserIds = await listUserIdsInCountry(
    tx,
    { orgId, country, notInRollCall: rollCallId },
    clock.now(),
  );
  const selectedIds = new Set([...unaskedUserIds, ...addedUserIds]);
  for (const userId of removedUserIds) selectedIds.delete(userId);

  const userIds = await insertPeople(tx, rollCallId, [...selectedIds]);
  if (userIds.length === 0) return 0;
  await mail.enqueue(tx, rollCallMail, userIds, { rollCallId });
  await publishRollCallChange(tx, orgId, rollCallId);
  return userIds.length;
}
