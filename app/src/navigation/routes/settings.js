import { ROLES } from "@portolan/rules/accounts.js";
import { Credits } from "~/scenes/Settings/Credits";
import { Settings } from "~/scenes/Settings/Settings";

export const settingsRoutes = [
  {
    name: "Settings",
    path: "settings",
    roles: ROLES,
    getComponent: () => Settings,
  },
  {
    name: "Credits",
    path: "settings/credits",
    roles: ROLES,
    getComponent: () => Credits,
  },
];
