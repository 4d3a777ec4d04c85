import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { PagedList } from "~/components/PagedList";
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
      <PagedList
        query={{ ...query, data }}
        renderRow={(report) => (
          <Card style={styles.card}>
            <ReportRow
              report={report}
              onPress={() => navigation.navigate("MyReport", { id: report.id })}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="alert-outline"
            title={t("reports.mine.emptyTitle")}
            message={t("reports.mine.emptyMessage")}
          />
        }
        hasDividers={false}
        ListFooterComponent={fetchedAt && <LastUpdated fetchedAt={fetchedAt} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 16 },
  card: { marginBottom: 12 },
});
