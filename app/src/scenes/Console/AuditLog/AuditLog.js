import { useTranslation } from "react-i18next";
import { CardList } from "~/components/CardList";
import { EmptyState } from "~/components/EmptyState";
import { AuditEntryRow } from "~/containers/AuditEntryRow";
import { useApiPages } from "~/hooks/useApiPages";
import { Screen } from "~/layout/Screen";
import { getAuditEntriesQuery } from "~/stores/administrationQueries";

export function AuditLog({ route }) {
  const { t } = useTranslation();
  const query = useApiPages(getAuditEntriesQuery(route.params?.memberId));
  return (
    <Screen title={t("organisation.log.title")} layout="column">
      <CardList
        query={query}
        // No row takes focus, so the list itself must, to scroll by keyboard.
        tabIndex={0}
        renderRow={(entry) => <AuditEntryRow entry={entry} />}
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
