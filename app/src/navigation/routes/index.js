import { administrationRoutes } from "./administration";
import { alertsRoutes } from "./alerts";
import { assistanceRoutes } from "./assistance";
import { documentsRoutes } from "./documents";
import { homeRoutes } from "./home";
import { liveMapRoutes } from "./liveMap";
import { placesRoutes } from "./places";
import { reportsRoutes } from "./reports";
import { rollCallsRoutes } from "./rollCalls";
import { secureTripRoutes } from "./secureTrip";
import { settingsRoutes } from "./settings";
import { signInRoutes } from "./signIn";
import { tripsRoutes } from "./trips";

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {string} path its address under /app/, such as "trips/:id"
 * @property {string[]} roles who has it; "anonymous" is anyone signed out
 * @property {() => import("react").ComponentType} getComponent called when the route
 *   first opens. Requires are inlined, so the scene's modules are not evaluated before.
 * @property {{icon: string, labelKey: string, useBadgeCount?: () => number}} [tab] makes
 *   it a tab. The icon needs an "-outline" variant. The hook runs whichever tab is open.
 */

/** @type {Route[]} Tabs appear in this order, and a role starts on its first. */
const ROUTES = [
  ...signInRoutes,
  ...homeRoutes,
  ...assistanceRoutes,
  ...reportsRoutes,
  ...secureTripRoutes,
  ...liveMapRoutes,
  ...rollCallsRoutes,
  ...alertsRoutes,
  ...placesRoutes,
  ...tripsRoutes,
  ...documentsRoutes,
  ...administrationRoutes,
  ...settingsRoutes,
];

export function getRoleRoutes(role) {
  const routes = ROUTES.filter((route) => route.roles.includes(role));
  return {
    tabRoutes: routes.filter((route) => route.tab),
    stackRoutes: routes.filter((route) => !route.tab),
  };
}
