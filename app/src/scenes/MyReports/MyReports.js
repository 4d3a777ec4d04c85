import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { CardList } from "~/components/CardList";
import { EmptyState } from "~/components/EmptyState";
import { LastUpdated } from "~/containers/LastUpdated";
import { ReportRow } from "~/containers/Report/ReportRow";
import { useOwnReports } from "~/hooks/useOwnReports";
import { Screen } from "~/layout/Screen";

export function MyReports() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reports, query } = useOwnReports();
  const fetchedAt = query.data?.fetchedAt;
  // Queued reports show even when the server's list has never loaded.
  const data = query.data || reports.length > 0 ? reports : undefined;

  return (
    <Screen
      layout="column"
      title={t("reports.mine.title")}
      footer={
        <Button
          tone="report"
          icon="alert"
          label={t("reports.form.title")}
          onPress={() => navigation.navigate("ReportRisk", {}, { pop: true })}
        />
      }
    >
      <CardList
        query={{ ...query, data }}
        renderRow={(report) => (
          <ReportRow
            report={report}
            onPress={() => navigation.navigate("MyReport", { id: report.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="alert-outline"
            title={t("reports.mine.emptyTitle")}
            message={t("reports.mine.emptyMessage")}
          />
        }
        ListFooterComponent={fetchedAt && <LastUpdated fetchedAt={fetchedAt} />}
      />
    </Screen>
  );
}
