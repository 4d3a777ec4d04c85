import { ROLES } from "../../../rules/accounts.js";

export const rules = [
  {
    route: "GET /towns",
    roles: ROLES,
    isolation: "none",
    prepare: () => ({ path: "/towns?country=KE&q=nai" }),
  },
  { route: "GET /map-settings", roles: ROLES, isolation: "none" },
];
