import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { getReportAppearance } from "~/components/ReportBadges";
import { Map } from "~/containers/Map/Map";
import { PositionDetails } from "~/containers/PositionDetails";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";

function TimeRow({ icon, titleKey, timestamp }) {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useFormat();
  const age = formatAge(timestamp, useNow());
  return (
    <ListRow
      icon={icon}
      title={t(titleKey, { age })}
      subtitle={formatDateTime(timestamp)}
    />
  );
}

/** Where and when a report was made. */
export function ReportFacts({ report, hasMap = true }) {
  const { t } = useTranslation();
  const { id, lat, lng, accuracyM } = report;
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
      <PositionDetails position={report} vicinity={report.vicinity} />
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
