import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { PagedList } from "~/components/PagedList";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { AlertRow } from "~/containers/AlertRow";
import { LastUpdated } from "~/containers/LastUpdated";
import { useAction } from "~/hooks/useAction";
import { useCountryAlerts } from "~/hooks/useAlerts";
import { useServices } from "~/hooks/useServices";
import { useStoredValue } from "~/hooks/useStoredValue";
import { isAlertUnread, READ_MARKS_KEY } from "~/stores/alerts/readMarks";
import { TOUCH_SIZE } from "~/theme/metrics";

function ListStatus({ query: { data, fetchedAt } }) {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const [readMarks] = useStoredValue(READ_MARKS_KEY);
  return (
    <View style={styles.status}>
      <LastUpdated fetchedAt={fetchedAt} style={styles.lastUpdated} />
      {data.some((alert) => isAlertUnread(alert, readMarks)) && (
        <Button
          variant="text"
          label={t("alerts.markAllRead")}
          style={styles.markRead}
          onPress={() => alerts.markRead(data)}
        />
      )}
    </View>
  );
}

const renderRow = (alert) => (
  <Card style={styles.row}>
    <AlertRow alert={alert} />
  </Card>
);

/** A country's alerts, under a `header` that scrolls with them. */
export function AlertList({ country, header }) {
  const { t } = useTranslation();
  const query = useCountryAlerts(country);
  const refresh = useAction(query.refetch);
  const refreshControl = (
    <RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.run} />
  );
  const listHeader = (
    <>
      <View style={styles.header}>{header}</View>
      {query.data && <ListStatus query={query} />}
    </>
  );

  if (query.data?.length > 0) {
    return (
      <PagedList
        query={query}
        renderRow={renderRow}
        ListHeaderComponent={listHeader}
        hasDividers={false}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    );
  }
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, styles.fullHeight]}
    >
      {listHeader}
      {query.data ? (
        <EmptyState
          icon="bell-check-outline"
          title={t("alerts.empty.title")}
          message={t("alerts.empty.message")}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 8 },
  fullHeight: { flexGrow: 1 },
  header: { gap: 12, paddingTop: 12 },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 8,
    minHeight: TOUCH_SIZE,
  },
  lastUpdated: { flexGrow: 1, flexBasis: 112, paddingVertical: 6 },
  markRead: { paddingHorizontal: 0 },
  row: { marginBottom: 8 },
});
