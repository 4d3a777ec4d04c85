import { ROLES } from "@portolan/rules/accounts.js";
import { AuditLog } from "~/scenes/Console/AuditLog/AuditLog";
import { ImportMembers } from "~/scenes/Console/ImportMembers/ImportMembers";
import { EditMember } from "~/scenes/Console/MemberEditor/EditMember";
import { InviteMember } from "~/scenes/Console/MemberEditor/InviteMember";
import { Members } from "~/scenes/Console/Members/Members";
import { useProblemCount } from "~/scenes/Console/Organisation/useProblemCount";
import { Organisation } from "~/scenes/Console/Organisation/Organisation";
import { ChangePassword } from "~/scenes/Passwords/ChangePassword";

export const administrationRoutes = [
  {
    name: "Members",
    path: "members/:id?",
    roles: ["admin"],
    getComponent: () => Members,
    tab: { icon: "account-group", labelKey: "members.title" },
  },
  {
    name: "Organisation",
    path: "organisation",
    roles: ["admin"],
    getComponent: () => Organisation,
    tab: {
      icon: "office-building",
      labelKey: "organisation.title",
      useBadgeCount: useProblemCount,
    },
  },
  {
    name: "InviteMember",
    path: "invite-member",
    roles: ["admin"],
    getComponent: () => InviteMember,
  },
  {
    name: "EditMember",
    path: "members/:id/edit",
    roles: ["admin"],
    getComponent: () => EditMember,
  },
  {
    name: "ImportMembers",
    path: "import-members",
    roles: ["admin"],
    getComponent: () => ImportMembers,
  },
  {
    name: "AuditLog",
    path: "organisation/log",
    roles: ["admin"],
    getComponent: () => AuditLog,
  },
  {
    name: "ChangePassword",
    path: "change-password",
    roles: ROLES,
    getComponent: () => ChangePassword,
  },
];
