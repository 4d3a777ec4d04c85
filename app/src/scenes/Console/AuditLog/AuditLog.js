import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { PagedList } from "~/components/PagedList";
import { AuditEntryRow } from "~/containers/AuditEntryRow";
import { useApiPages } from "~/hooks/useApiPages";
import { Screen } from "~/layout/Screen";
import { getAuditEntriesQuery } from "~/stores/administrationQueries";

export function AuditLog({ route }) {
  const { t } = useTranslation();
  const query = useApiPages(getAuditEntriesQuery(route.params?.memberId));
  return (
    <Screen title={t("organisation.log.title")} layout="column">
      <PagedList
        query={query}
        // No row takes focus, so the list itself must, to scroll by keyboard.
        tabIndex={0}
        contentContainerStyle={styles.content}
        hasDividers={false}
        renderRow={(entry) => (
          <Card style={styles.card}>
            <AuditEntryRow entry={entry} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="history"
            title={t("organisation.log.emptyTitle")}
            message={t("organisation.log.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 16 },
  card: { marginBottom: 8 },
});
