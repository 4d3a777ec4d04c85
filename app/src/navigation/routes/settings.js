import { ROLES } from "@portolan/rules/accounts.js";
import { Credits } from "~/scenes/Settings/Credits";
import { Settings } from "~/scenes/Settings/Settings";

export const settingsRoutes = [
  { name: "Settings", path: "settings", roles: ROLES, component: Settings },
  {
    name: "Credits",
    path: "settings/credits",
    roles: ROLES,
    component: Credits,
  },
];
