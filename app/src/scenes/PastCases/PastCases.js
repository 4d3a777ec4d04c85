import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { CardList } from "~/components/CardList";
import { EmptyState } from "~/components/EmptyState";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { useApiPages } from "~/hooks/useApiPages";
import { useFormat } from "~/i18n/useFormat";
import { Screen } from "~/layout/Screen";
import { PAST_CASES_QUERY } from "~/stores/assistance/caseQueries";
import { formatCasePreview } from "~/stores/assistance/formatCasePreview";

export function PastCases() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();

  const renderRow = (assistCase) => (
    <ListRow
      leading={<IconTile icon="message-check-outline" />}
      title={formatDateTime(assistCase.openedAt)}
      subtitle={formatCasePreview(t, assistCase)}
      maxLines={2}
      onPress={() =>
        navigation.navigate("AssistanceConversation", { id: assistCase.id })
      }
    />
  );

  return (
    <Screen layout="column" title={t("assistance.past.title")}>
      <CardList
        query={useApiPages(PAST_CASES_QUERY)}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="history"
            title={t("assistance.past.emptyTitle")}
            message={t("assistance.past.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
