import { RETENTION_DAYS } from "@portolan/rules/tracking.js";
import { useTranslation } from "react-i18next";
import { Avatar } from "~/components/Avatar";
import { CardList } from "~/components/CardList";
import { EmptyState } from "~/components/EmptyState";
import { ListRow } from "~/components/ListRow";
import { useApiPages } from "~/hooks/useApiPages";
import { useUser } from "~/hooks/useUser";
import { useFormat } from "~/i18n/useFormat";
import { Screen } from "~/layout/Screen";

// Never from the cache: an old "Nobody has opened your route" may no longer be true.
const OPENINGS_QUERY = {
  queryKey: ["tracking", "openings"],
  path: "/me/track-openings",
  gcTime: 0,
};

export function TrackOpenings() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const organisation = useUser()?.organisation.name;
  const introduction = t("tracking.openings.intro", {
    organisation,
    days: RETENTION_DAYS,
  });
  const query = useApiPages(OPENINGS_QUERY);

  return (
    <Screen title={t("tracking.openings.title")} layout="column">
      <CardList
        query={query}
        introduction={introduction}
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
            title={t("tracking.openings.empty")}
            message={introduction}
          />
        }
      />
    </Screen>
  );
}
