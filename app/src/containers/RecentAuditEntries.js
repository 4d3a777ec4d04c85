import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SectionTitle } from "~/components/SectionTitle";
import { useApiPages } from "~/hooks/useApiPages";
import { getAuditEntriesQuery } from "~/stores/administrationQueries";
import { AuditEntryRow } from "./AuditEntryRow";

const ENTRY_COUNT = 5;

/** A titled section with the log's newest entries, for one member or for all. */
export function RecentAuditEntries({ memberId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiPages(getAuditEntriesQuery(memberId));
  const entries = query.data;
  const seeAllAction = {
    label: t("common.seeAll"),
    onPress: () => navigation.navigate("AuditLog", { memberId }),
  };

  return (
    <>
      <SectionTitle
        title={t("organisation.log.title")}
        action={entries?.length > ENTRY_COUNT && seeAllAction}
      />
      <Card>
        {!entries && <QueryPlaceholder query={query} />}
        {entries?.length === 0 && (
          <ListRow
            icon="history"
            title={t("organisation.log.emptyTitle")}
            subtitle={t("organisation.log.emptyMessage")}
          />
        )}
        {entries?.slice(0, ENTRY_COUNT).map((entry) => (
          <AuditEntryRow key={entry.id} entry={entry} />
        ))}
      </Card>
    </>
  );
}
