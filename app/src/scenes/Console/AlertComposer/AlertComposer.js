import { draftAlertFromReport } from "@portolan/rules/alerts.js";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useVicinityFormatter } from "~/hooks/useVicinityFormatter";
import { Screen } from "~/layout/Screen";
import { getAlertQuery } from "~/stores/alerts/alertQueries";
import { getReportQuery } from "~/stores/reports/reportQueries";
import { AlertForm } from "./AlertForm";

function LoadingScreen({ title, query }) {
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

function CorrectionComposer({ alertId }) {
  const { t } = useTranslation();
  const query = useApiQuery(getAlertQuery(alertId));
  if (!query.data)
    return <LoadingScreen title={t("alerts.correction.title")} query={query} />;
  return <AlertForm mode="correction" draft={query.data} />;
}

function ReportComposer({ reportId }) {
  const { t } = useTranslation();
  const query = useApiQuery(getReportQuery(reportId));
  const formatVicinity = useVicinityFormatter();
  const report = query.data;
  if (!report)
    return (
      <LoadingScreen title={t("alerts.publication.title")} query={query} />
    );

  const subject = t(`alerts.composer.reportTitle.${report.category}`);
  const { vicinity } = report;
  const title = vicinity.town
    ? `${subject} – ${formatVicinity(vicinity, { isCountryNamed: false })}`
    : subject;
  return (
    <AlertForm
      mode="publication"
      draft={{ ...draftAlertFromReport(report), title }}
      notice={t("alerts.composer.fromReport")}
    />
  );
}

/** Writes a new alert, corrects `alertId`, or drafts one from `reportId`. */
export function AlertComposer({ route }) {
  const { alertId, reportId } = route.params ?? {};
  if (alertId) return <CorrectionComposer alertId={alertId} />;
  if (reportId) return <ReportComposer reportId={reportId} />;
  return <AlertForm mode="publication" draft={{}} />;
}
