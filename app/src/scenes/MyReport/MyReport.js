import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { ReportContent } from "~/containers/Report/ReportContent";
import { ReportFacts } from "~/containers/Report/ReportFacts";
import { ReportReview } from "~/containers/Report/ReportReview";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useOwnReports } from "~/hooks/useOwnReports";
import { Screen } from "~/layout/Screen";
import { getReportQuery } from "~/stores/reports/reportQueries";
import { DeliveryNotice } from "./DeliveryNotice";

export function MyReport() {
  const { t } = useTranslation();
  const { id } = useRoute().params;
  const { reports } = useOwnReports();
  const listedReport = reports.find((report) => report.id === id);
  // A link may name a report beyond the pages that are loaded.
  const query = useApiQuery({ ...getReportQuery(id), enabled: !listedReport });
  const report = listedReport ?? query.data;

  return (
    <Screen title={t("reports.mine.detailTitle")}>
      {report ? (
        <>
          <DeliveryNotice report={report} />
          {report.status === "reviewed" && <ReportReview report={report} />}
          <ReportContent report={report} />
          <ReportFacts report={report} />
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
