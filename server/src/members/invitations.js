import { randomUUID } from "node:crypto";
import { invitationMail } from "../accounts/passwordMails.js";
import { insertUsers } from "../accounts/queries.js";
import { insertAuditEntries } from "../audit/queries.js";
import { ApiError } from "../http/ApiError.js";
import { MAIL_PRIORITY } from "../mail/createMailQueue.js";
import { findMember, listMembers } from "./queries.js";

/** @typedef {{id: string|null, orgId: string}} Actor `id` is null for a host command */

/** A single invitation has someone waiting for it; many must not delay other mail. */
function enqueueInvitations({ mail }, tx, members) {
  const priority =
    members.length > 1 ? MAIL_PRIORITY.bulk : invitationMail.priority;
  return mail.enqueue(
    tx,
    { ...invitationMail, priority },
    members.map(({ id }) => id),
  );
}

const recordMemberEntries = ({ clock }, tx, actor, action, members) =>
  insertAuditEntries(
    tx,
    members.map(({ id, role }) => ({
      orgId: actor.orgId,
      actorId: actor.id,
      action,
      memberId: id,
      details: { role },
    })),
    clock.now(),
  );

const isInvited = ({ status }) => status === "invited";

/**
 * Creates members, and invites those without a `passwordHash`.
 * @param {Actor} actor
 * @returns {Promise<{id, email}[]>} the members whose email was not taken
 */
export async function addMembers(context, tx, actor, newMembers) {
  const members = await insertUsers(tx, actor.orgId, newMembers);
  await recordMemberEntries(context, tx, actor, "member.added", members);
  await enqueueInvitations(context, tx, members.filter(isInvited));
  return members;
}

/**
 * Like addMembers for one. Returns the member, also when `newMember.id` is a repeat.
 * The 409 for a taken email is the same whichever organisation uses it.
 */
export const addMember = (context, actor, newMember) =>
  context.db.transaction(async (tx) => {
    const { id = randomUUID(), email } = newMember;
    await addMembers(context, tx, actor, [{ ...newMember, id }]);
    const member = await findMember(tx, actor.orgId, id);
    if (member?.email === email) return member;

    const problem = "Cannot be used for a new member";
    throw new ApiError("conflict", `email: ${problem}`, {
      reason: "email_taken",
      fields: { email: problem },
    });
  });

/**
 * Invites again the matching members who have not accepted yet.
 * @returns {Promise<number>} how many invitations were queued
 */
export const resendInvitations = (context, actor, criteria) =>
  context.db.transaction(async (tx) => {
    const members = await listMembers(tx, actor.orgId, criteria);
    const invited = members.filter(isInvited);
    await recordMemberEntries(context, tx, actor, "member.reinvited", invited);
    await enqueueInvitations(context, tx, invited);
    return invited.length;
  });
