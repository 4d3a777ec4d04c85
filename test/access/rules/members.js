import { randomUUID } from "node:crypto";
import { ROLES } from "../../../rules/accounts.js";

const roles = ["admin"];

const createMemberRule = (method, suffix, body) => ({
  route: `${method} /members/:id${suffix}`,
  roles,
  isolation: "not_found",
  prepare: ({ traveller }) => ({
    path: `/members/${traveller.id}${suffix}`,
    body,
  }),
});

export const rules = [
  {
    route: "GET /me/export",
    roles: ROLES,
    isolation: "hidden",
    prepare: ({ traveller }) => ({ recordId: traveller.id }),
  },
  {
    route: "GET /members",
    roles,
    isolation: "hidden",
    prepare: ({ traveller }) => ({ recordId: traveller.id }),
  },
  { route: "GET /members/counts", roles, isolation: "none" },
  {
    route: "POST /members",
    roles,
    isolation: "none",
    prepare: () => ({
      body: { email: `${randomUUID()}@example.com`, displayName: "Sam Ruiz" },
    }),
  },
  createMemberRule("GET", ""),
  createMemberRule("PATCH", "", { features: { tracking: false } }),
  createMemberRule("POST", "/sign-out"),
  {
    ...createMemberRule("DELETE", ""),
    async prepare({ admin, createMember }) {
      const path = `/members/${(await createMember()).id}`;
      await admin.patch(path, { active: false });
      return { path };
    },
  },
  {
    route: "PATCH /members",
    roles,
    isolation: "none",
    prepare: () => ({ body: { filter: {}, features: { tracking: false } } }),
  },
  {
    route: "POST /members/invitations",
    roles,
    isolation: "none",
    prepare: () => ({ body: { filter: {} } }),
  },
  {
    route: "POST /members/import",
    roles,
    isolation: "none",
    prepare: () => ({
      body: `email,name\n${randomUUID()}@example.com,Sam Ruiz`,
      headers: { "Content-Type": "text/csv" },
    }),
  },
];
