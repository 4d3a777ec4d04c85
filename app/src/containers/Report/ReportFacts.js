import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { getReportAppearance } from "~/components/ReportBadges";
import { Map } from "~/containers/Map/Map";
import { PositionDetails } from "~/containers/PositionDetails";
import { describePosition } from "~/geography/describePosition";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";

/** @param {string} [props.timeZone] adds the time there, when it is not the reader's */
function TimeRow({ icon, titleKey, timestamp, timeZone }) {
  const { t } = useTranslation();
  const { formatAge, formatDateTime, formatTime } = useFormat();
  const age = formatAge(timestamp, useNow());
  const time = formatTime(timestamp, timeZone);
  const times = [
    formatDateTime(timestamp),
    time !== formatTime(timestamp) && t("map.localTime", { time }),
  ];
  return (
    <ListRow
      icon={icon}
      title={t(titleKey, { age })}
      subtitle={times.filter(Boolean).join(" · ")}
    />
  );
}

/** Where and when a report was made. */
export function ReportFacts({ report, hasMap = true }) {
  const { t } = useTranslation();
  const { id, lat, lng, accuracyM } = report;
  // The local time that matters is the report's, not the present one.
  const { timeZone, ...vicinity } = report.vicinity ?? describePosition(report);
  const marker = {
    id,
    lat,
    lng,
    accuracyM,
    name: t("reports.position.marker"),
    ...getReportAppearance(report),
  };

  return (
    <Card>
      {hasMap && (
        <Map isInteractive={false} markers={[marker]} style={styles.map} />
      )}
      <PositionDetails position={report} vicinity={vicinity} />
      {report.isPinned && (
        <ListRow
          icon="gesture-tap"
          title={t("reports.position.pinned")}
          subtitle={t("reports.detail.pinnedHint")}
        />
      )}
      <TimeRow
        icon="pencil-outline"
        titleKey="reports.detail.made"
        timestamp={report.createdAt}
        timeZone={timeZone ?? undefined}
      />
      {report.receivedAt && (
        <TimeRow
          icon="tray-arrow-down"
          titleKey="reports.detail.received"
          timestamp={report.receivedAt}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 170 } });
