import { RETENTION_DAYS } from "@portolan/rules/tracking.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar } from "~/components/Avatar";
import { EmptyState } from "~/components/EmptyState";
import { ListRow } from "~/components/ListRow";
import { PagedList } from "~/components/PagedList";
import { Text } from "~/components/Text";
import { useApiPages } from "~/hooks/useApiPages";
import { useUser } from "~/hooks/useUser";
import { useFormat } from "~/i18n/useFormat";
import { Screen } from "~/layout/Screen";

// Never from the cache: an old "Nobody has opened your track" may no longer be true.
const OPENINGS_QUERY = {
  queryKey: ["tracking", "openings"],
  path: "/me/track-openings",
  gcTime: 0,
};

export function TrackOpenings() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const organisation = useUser()?.organisation.name;
  const query = useApiPages(OPENINGS_QUERY);

  return (
    <Screen title={t("tracking.openings.title")} layout="column">
      <Text color="muted" style={styles.intro}>
        {t("tracking.openings.intro", { organisation })}
      </Text>
      <PagedList
        query={query}
        renderRow={({ watcherName, openedAt }) => (
          <ListRow
            leading={<Avatar name={watcherName ?? "?"} />}
            title={watcherName ?? t("tracking.openings.formerWatcher")}
            subtitle={formatDateTime(openedAt)}
          />
        )}
        emptyState={
          <EmptyState
            icon="eye-off-outline"
            title={t("tracking.openings.empty.title")}
            message={t("tracking.openings.empty.message", {
              days: RETENTION_DAYS,
            })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { padding: 16 } });
