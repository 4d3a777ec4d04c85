import { DAY_MS } from "@portolan/rules/durations.js";
import { RETENTION_DAYS } from "@portolan/rules/tracking.js";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { ListRow } from "~/components/ListRow";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { StatRow } from "~/components/StatRow";
import { Text } from "~/components/Text";
import { RouteCard } from "~/containers/RouteCard";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useLocalTrack } from "~/hooks/useLocalTrack";
import { useFormat } from "~/i18n/useFormat";
import { Screen } from "~/layout/Screen";
import { usePastSessions } from "./usePastSessions";

/** The route from this phone, or from the server when another phone recorded it. */
function PastRoute({ trackingSession }) {
  const { t } = useTranslation();
  const localTrack = useLocalTrack(trackingSession);
  const isRemote = localTrack?.length === 0;
  const serverQuery = useApiQuery({
    queryKey: ["tracking", "ownTrack", trackingSession.id],
    path: `/me/sessions/${trackingSession.id}/track`,
    enabled: isRemote,
  });
  if (isRemote && !serverQuery.data)
    return <QueryPlaceholder query={serverQuery} />;

  const track = isRemote ? serverQuery.data.items : localTrack;
  const markers = [
    {
      ...track?.[0],
      id: "start",
      name: t("tracking.history.start"),
      icon: "play",
      tone: "live",
    },
    {
      ...track?.at(-1),
      id: "end",
      name: t("tracking.history.end"),
      icon: "flag-checkered",
      tone: "primary",
    },
  ];
  return (
    <RouteCard
      track={track}
      markers={markers}
      emptyTitle={t("tracking.history.noRoute")}
    />
  );
}

function SessionDetails({ trackingSession }) {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatDuration } = useFormat();
  const { startedAt, stoppedAt, stopReason } = trackingSession;
  const durationMs = new Date(stoppedAt) - new Date(startedAt);
  const purgeTime = Date.parse(stoppedAt) + RETENTION_DAYS * DAY_MS;
  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {formatDay(startedAt)}
      </Text>
      <Card>
        <StatRow
          stats={[
            {
              label: t("tracking.history.start"),
              value: formatTime(startedAt),
            },
            { label: t("tracking.history.end"), value: formatTime(stoppedAt) },
            {
              label: t("tracking.history.duration"),
              value: formatDuration(durationMs),
            },
          ]}
        />
        <ListRow
          icon="stop-circle-outline"
          title={t(`tracking.history.stopReasons.${stopReason}`)}
          subtitle={t("tracking.history.deletedOn", {
            date: formatDay(purgeTime),
          })}
        />
      </Card>
      <PastRoute trackingSession={trackingSession} />
    </>
  );
}

export function PastSession({ route }) {
  const { t } = useTranslation();
  const query = usePastSessions();
  const trackingSession = query.data?.find(({ id }) => id === route.params.id);
  const placeholder = query.isSuccess ? (
    <EmptyState
      icon="map-marker-off-outline"
      title={t("common.errors.not_found")}
    />
  ) : (
    <QueryPlaceholder query={query} />
  );
  return (
    <Screen title={t("tracking.history.detailTitle")}>
      {trackingSession ? (
        <SessionDetails trackingSession={trackingSession} />
      ) : (
        placeholder
      )}
    </Screen>
  );
}
