import { RETENTION_DAYS } from "@portolan/rules/tracking.js";
import { useTranslation } from "react-i18next";
import { CardList } from "~/components/CardList";
import { EmptyState } from "~/components/EmptyState";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { useFormat } from "~/i18n/useFormat";
import { Screen } from "~/layout/Screen";
import { usePastSessions } from "./usePastSessions";

export function PastSessions({ navigation }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormat();
  const query = usePastSessions();

  function renderRow({ id, startedAt, stoppedAt, stopReason }) {
    const duration = formatDuration(new Date(stoppedAt) - new Date(startedAt));
    return (
      <ListRow
        leading={<IconTile icon="map-marker-path" />}
        title={formatDateTime(startedAt)}
        subtitle={`${duration} · ${t(`tracking.history.stopReasons.${stopReason}`)}`}
        onPress={() => navigation.navigate("PastSession", { id })}
      />
    );
  }

  return (
    <Screen title={t("tracking.history.title")} layout="column">
      <CardList
        query={query}
        introduction={t("tracking.history.intro", { days: RETENTION_DAYS })}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            title={t("tracking.history.empty.title")}
            message={t("tracking.history.empty.message")}
          />
        }
      />
    </Screen>
  );
}
