import { ROLES } from "../../../rules/accounts.js";

export const rules = [
  {
    route: "GET /towns",
    roles: ROLES,
    isolation: "none",
    prepare: () => ({ path: "/towns?country=KE&q=nai" }),
  },
  {
    route: "GET /vicinity",
    roles: ROLES,
    isolation: "none",
    prepare: () => ({ path: "/vicinity?lat=-1.29&lng=36.82" }),
  },
  { route: "GET /map-settings", roles: ROLES, isolation: "none" },
];
