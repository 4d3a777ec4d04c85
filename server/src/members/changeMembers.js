import {
  listMemberDifferences,
  mergeMemberChanges,
} from "@portolan/rules/members.js";
import { revokeDevices } from "../accounts/deviceQueries.js";
import { deletePasswordCodes } from "../accounts/passwordQueries.js";
import { insertAuditEntries } from "../audit/queries.js";
import { ApiError } from "../http/ApiError.js";
import { countMembers, updateMembers } from "./queries.js";

// The log outlives an erased member, so it names these fields without their values.
const PERSONAL_FIELDS = ["displayName", "phone"];

const toAuditEntry = (actor, { after, differences }) => ({
  orgId: actor.orgId,
  actorId: actor.id,
  action: "member.updated",
  memberId: after.id,
  details: {
    changes: differences.map((difference) =>
      PERSONAL_FIELDS.includes(difference.field)
        ? { field: difference.field }
        : difference,
    ),
  },
});

/** An invited admin does not count: the invitation may never arrive. */
async function requireActiveAdmin(tx, orgId) {
  const { active } = await countMembers(tx, orgId, { role: "admin" });
  if (active === 0) {
    throw new ApiError("conflict", "The organisation needs an active admin", {
      reason: "last_admin",
    });
  }
}

/**
 * Saves and logs the changes that make a difference, and applies their effects.
 * `tx` must hold lockMembers from before the members were read.
 * @param {{member: object, changes: object}[]} requests `changes` as in memberChangesSchema
 * @returns {Promise<number>} how many members changed
 */
export async function changeMembers({ access, clock }, tx, actor, requests) {
  const updates = requests
    .map(({ member, changes }) => {
      const after = mergeMemberChanges(member, changes);
      return { after, differences: listMemberDifferences(member, after) };
    })
    .filter(({ differences }) => differences.length > 0);
  if (updates.length === 0) return 0;

  const now = clock.now();
  const members = updates.map(({ after }) => after);
  const inactiveIds = members
    .filter(({ active }) => !active)
    .map(({ id }) => id);

  await updateMembers(tx, members);
  await requireActiveAdmin(tx, actor.orgId);
  // Reactivating must not bring old tokens and codes back.
  await revokeDevices(tx, inactiveIds, now);
  await deletePasswordCodes(tx, inactiveIds);
  await insertAuditEntries(
    tx,
    updates.map((update) => toAuditEntry(actor, update)),
    now,
  );
  await access.applyUserChanges(
    tx,
    members.map(({ id }) => id),
  );
  return updates.length;
}
