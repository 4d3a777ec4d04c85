import { Reports } from "~/scenes/Console/Reports/Reports";
import { useUnreviewedCount } from "~/scenes/Console/Reports/useUnreviewedCount";
import { MyReport } from "~/scenes/MyReport/MyReport";
import { MyReports } from "~/scenes/MyReports/MyReports";
import { Outbox } from "~/scenes/Outbox/Outbox";
import { ReportPin } from "~/scenes/ReportPin/ReportPin";
import { ReportRisk } from "~/scenes/ReportRisk/ReportRisk";

const roles = ["traveller"];

export const reportsRoutes = [
  { name: "ReportRisk", path: "report", roles, getComponent: () => ReportRisk },
  {
    name: "ReportPin",
    path: "report/pin",
    roles,
    getComponent: () => ReportPin,
  },
  { name: "MyReports", path: "reports", roles, getComponent: () => MyReports },
  {
    name: "MyReport",
    path: "reports/:id",
    roles,
    getComponent: () => MyReport,
  },
  { name: "Outbox", path: "outbox", roles, getComponent: () => Outbox },
  {
    name: "Reports",
    path: "reports/:id?",
    roles: ["admin"],
    getComponent: () => Reports,
    tab: {
      icon: "flag",
      labelKey: "reports.console.tab",
      useBadgeCount: useUnreviewedCount,
    },
  },
];
