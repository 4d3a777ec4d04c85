import { Reports } from "~/scenes/Console/Reports/Reports";
import { useUnreviewedCount } from "~/scenes/Console/Reports/useUnreviewedCount";
import { MyReport } from "~/scenes/MyReport/MyReport";
import { MyReports } from "~/scenes/MyReports/MyReports";
import { Outbox } from "~/scenes/Outbox/Outbox";
import { ReportPin } from "~/scenes/ReportPin/ReportPin";
import { ReportRisk } from "~/scenes/ReportRisk/ReportRisk";

const roles = ["traveller"];

export const reportsRoutes = [
  { name: "ReportRisk", path: "report", roles, component: ReportRisk },
  { name: "ReportPin", path: "report/pin", roles, component: ReportPin },
  { name: "MyReports", path: "reports", roles, component: MyReports },
  { name: "MyReport", path: "reports/:id", roles, component: MyReport },
  { name: "Outbox", path: "outbox", roles, component: Outbox },
  {
    name: "Reports",
    path: "reports/:id?",
    roles: ["admin"],
    component: Reports,
    tab: {
      icon: "flag",
      labelKey: "reports.console.tab",
      useBadgeCount: useUnreviewedCount,
    },
  },
];
