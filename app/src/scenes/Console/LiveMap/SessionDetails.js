import { SECOND_MS } from "@portolan/rules/durations.js";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Avatar } from "~/components/Avatar";
import { Card } from "~/components/Card";
import { IconButton } from "~/components/IconButton";
import { ListRow } from "~/components/ListRow";
import { Notice } from "~/components/Notice";
import { StatRow } from "~/components/StatRow";
import { Text } from "~/components/Text";
import { PositionDetails } from "~/containers/PositionDetails";
import { useIsWide } from "~/hooks/useIsWide";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";
import { defineStyles } from "~/theme/defineStyles";
import { SessionActions } from "./SessionActions";
import { StatusBadge } from "./StatusBadge";

function SessionSummary({ session, status, onClose }) {
  const { t } = useTranslation();
  const { formatAge, formatDuration, formatPercent } = useFormat();
  const isWide = useIsWide();
  const now = useNow(5 * SECOND_MS);
  const { traveller, lastFix, startedAt, intervalMin } = session;
  const noValue = t("liveMap.noValue");

  const stats = [
    {
      label: t("liveMap.lastFix"),
      value: lastFix ? formatAge(lastFix.recordedAt, now) : noValue,
      color: session.stale ? "error" : "text",
    },
    {
      label: t("liveMap.battery"),
      value:
        lastFix?.batteryPct == null
          ? noValue
          : formatPercent(lastFix.batteryPct),
      color: session.hasLowBattery ? "error" : "text",
    },
    {
      label: t("liveMap.interval"),
      value: t("common.units.minutes", { count: intervalMin }),
    },
  ];

  return (
    <>
      <ListRow
        title={traveller.displayName}
        subtitle={t("liveMap.trackingFor", {
          duration: formatDuration(now - new Date(startedAt)),
        })}
        leading={<Avatar name={traveller.displayName} tone={status.tone} />}
        badges={<StatusBadge status={status} />}
        trailing={
          isWide && (
            <IconButton
              icon="close"
              label={t("common.close")}
              onPress={onClose}
            />
          )
        }
      />
      <StatRow stats={stats} />
      <SessionActions session={session} onEnded={onClose} />
    </>
  );
}

export function SessionDetails({
  session,
  status,
  trackQuery,
  hasTrackGap,
  onClose,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      testID="session-details"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {trackQuery.error && !trackQuery.data && (
        <Notice
          message={t("liveMap.trackFailed")}
          action={{
            label: t("common.retry"),
            onPress: () => trackQuery.refetch(),
          }}
        />
      )}
      {hasTrackGap && (
        <Text variant="caption">{t("liveMap.unknownRoute")}</Text>
      )}
      <View style={styles.cards}>
        <Card style={styles.card}>
          <SessionSummary session={session} status={status} onClose={onClose} />
        </Card>
        <Card style={styles.card}>
          {session.lastFix ? (
            <PositionDetails
              position={session.lastFix}
              vicinity={trackQuery.data?.vicinity}
            />
          ) : (
            <ListRow
              icon="crosshairs-question"
              title={t("liveMap.noFix")}
              subtitle={t("liveMap.noFixHint")}
              style={styles.noFix}
            />
          )}
        </Card>
      </View>
      <Text variant="caption">
        {t("liveMap.openingRecorded", { name: session.traveller.displayName })}
      </Text>
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panel: {
    flexGrow: 0,
    maxHeight: "55%",
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  content: { gap: 8, padding: 12 },
  cards: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  noFix: { flexGrow: 1 },
  card: { flexBasis: 360, flexGrow: 1, flexShrink: 1 },
}));
