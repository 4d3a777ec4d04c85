import { isDeviceExpired } from "@portolan/rules/accounts.js";
import { idSchema } from "@portolan/rules/fields.js";
import { canEraseMember } from "@portolan/rules/members.js";
import { newMemberSchema } from "@portolan/rules/schemas/accounts.js";
import {
  memberChangesSchema,
  memberFilterSchema,
} from "@portolan/rules/schemas/members.js";
import {
  listUnrevokedDevices,
  revokeDevices,
} from "../accounts/deviceQueries.js";
import { findUser } from "../accounts/queries.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { ApiError, requireFound } from "../http/ApiError.js";
import { parseInput } from "../http/parseInput.js";
import { findMailFailure } from "../mail/statusQueries.js";
import { changeMembers } from "./changeMembers.js";
import { addMember } from "./invitations.js";
import { nameCursorSchema } from "./nameSearch.js";
import {
  countMembers,
  deleteMember,
  findMember,
  listMemberPage,
  lockMembers,
} from "./queries.js";

const pageQuerySchema = memberFilterSchema.extend({
  cursor: nameCursorSchema,
});

const invitationSchema = newMemberSchema.extend({ id: idSchema.optional() });

const requireMember = async (db, { user, params }) =>
  requireFound(await findMember(db, user.orgId, params.id), "Member");

export function addMemberRoutes(context) {
  const { router, access, db, clock } = context;
  const allowAdmin = access.allowRoles("admin");

  /** Runs `work(tx, member)` in a transaction, on the member that the path names. */
  const withLockedMember = (req, work) =>
    db.transaction(async (tx) => {
      await lockMembers(tx, req.user.orgId);
      return work(tx, await requireMember(tx, req));
    });

  const recordAction = (tx, { user, params }, action) =>
    recordAuditEntry(
      tx,
      { orgId: user.orgId, actorId: user.id, action, memberId: params.id },
      clock.now(),
    );

  router.get("/members", allowAdmin, async (req, res) => {
    const { cursor, ...filter } = parseInput(pageQuerySchema, req.query);
    const criteria = { ...filter, afterKey: cursor?.[0] };
    res.json(await listMemberPage(db, req.user.orgId, criteria));
  });

  router.get("/members/counts", allowAdmin, async (req, res) => {
    const filter = parseInput(memberFilterSchema, req.query);
    res.json(await countMembers(db, req.user.orgId, filter));
  });

  router.post("/members", allowAdmin, async (req, res) => {
    const newMember = parseInput(invitationSchema, req.body);
    res.status(201).json(await addMember(context, req.user, newMember));
  });

  router.get("/members/:id", allowAdmin, async (req, res) => {
    const member = await requireMember(db, req);
    const devices = await listUnrevokedDevices(db, member.id);
    const deviceCount = devices.filter(
      (device) => !isDeviceExpired(device, clock.now()),
    ).length;
    const mailFailure = await findMailFailure(db, member.id);
    res.json({ ...member, deviceCount, mailFailure });
  });

  router.patch("/members/:id", allowAdmin, async (req, res) => {
    const changes = parseInput(memberChangesSchema, req.body);
    const changedMember = await withLockedMember(req, async (tx, member) => {
      await changeMembers(context, tx, req.user, [{ member, changes }]);
      return requireMember(tx, req);
    });
    res.json(changedMember);
  });

  router.post("/members/:id/sign-out", allowAdmin, async (req, res) => {
    await withLockedMember(req, async (tx, { id }) => {
      await revokeDevices(tx, [id], clock.now());
      await recordAction(tx, req, "member.signedOut");
      await access.applyUserChanges(tx, [id]);
    });
    res.json({ revoked: true });
  });

  router.delete("/members/:id", allowAdmin, async (req, res) => {
    await db.transaction(async (tx) => {
      await lockMembers(tx, req.user.orgId);
      const isRepeat = !(await findUser(tx, req.params.id));
      if (isRepeat) return;

      const member = await requireMember(tx, req);
      if (!canEraseMember(member)) {
        throw new ApiError("conflict", "Set active to false before erasing", {
          reason: "member_active",
        });
      }
      await recordAction(tx, req, "member.erased");
      await deleteMember(tx, member.id);
    });
    res.json({ erased: true });
  });
}
