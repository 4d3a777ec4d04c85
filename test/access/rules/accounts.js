import { ROLES } from "../../../rules/accounts.js";

export const rules = [
  { route: "GET /", roles: "anyone" },
  { route: "GET /health", roles: "anyone" },
  {
    route: "POST /auth/login",
    roles: "anyone",
    prepare: ({ traveller: { email, password } }) => ({
      body: { email, password },
    }),
  },
  {
    route: "POST /auth/refresh",
    roles: "anyone",
    prepare: ({ traveller: { refreshToken } }) => ({ body: { refreshToken } }),
  },
  { route: "POST /auth/logout", roles: ROLES, isolation: "none" },
  {
    route: "GET /me",
    roles: ROLES,
    isolation: "hidden",
    prepare: ({ traveller }) => ({ recordId: traveller.id }),
  },
  {
    route: "PATCH /me",
    roles: ROLES,
    isolation: "none",
    prepare: () => ({ body: { locale: "fr" } }),
  },
];
