import { ROLES } from "@portolan/rules/accounts.js";
import { useUnreadAlertCount } from "~/hooks/useAlertInbox";
import { AlertDetail } from "~/scenes/AlertDetail/AlertDetail";
import { Alerts } from "~/scenes/Alerts/Alerts";
import { AdminAlerts } from "~/scenes/Console/AdminAlerts/AdminAlerts";
import { AlertComposer } from "~/scenes/Console/AlertComposer/AlertComposer";

const TAB = { icon: "bell", labelKey: "alerts.tab" };

export const alertsRoutes = [
  {
    name: "Alerts",
    path: "alerts",
    roles: ["traveller"],
    getComponent: () => Alerts,
    tab: { ...TAB, useBadgeCount: useUnreadAlertCount },
  },
  {
    name: "AlertDetail",
    path: "alert/:id",
    roles: ROLES,
    getComponent: () => AlertDetail,
  },
  {
    name: "AdminAlerts",
    path: "alerts/:id?",
    roles: ["admin"],
    getComponent: () => AdminAlerts,
    tab: TAB,
  },
  {
    name: "AlertComposer",
    path: "alert-composer",
    roles: ["admin"],
    getComponent: () => AlertComposer,
  },
];
