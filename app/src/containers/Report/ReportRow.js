import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "~/components/Badge";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import {
  formatReportTitle,
  getReportAppearance,
  ReportStatusBadge,
} from "~/components/ReportBadges";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { describePosition } from "~/geography/describePosition";
import { useNow } from "~/hooks/useNow";
import { useVicinityFormatter } from "~/hooks/useVicinityFormatter";
import { useFormat } from "~/i18n/useFormat";

/** A report in a list. Other props go to ListRow. */
export function ReportRow({ report, isForReviewer, ...props }) {
  const { t } = useTranslation();
  const formatVicinity = useVicinityFormatter();
  const age = useFormat().formatAge(report.createdAt, useNow());
  const vicinity = useMemo(
    () => report.vicinity ?? describePosition(report),
    [report],
  );
  const { photoItem, outboxItem, reviewNote } = report;
  const origin = [isForReviewer && report.authorName, formatVicinity(vicinity)];

  return (
    <ListRow
      testID="report-row"
      title={formatReportTitle(t, report)}
      leading={<IconTile {...getReportAppearance(report)} />}
      trailing={null}
      style={styles.row}
      {...props}
    >
      <Text variant="caption" color="text" numberOfLines={2}>
        {report.description}
      </Text>
      <Text variant="caption">{origin.filter(Boolean).join(" · ")}</Text>
      <Row style={styles.status}>
        <ReportStatusBadge
          status={report.status}
          isForReviewer={isForReviewer}
        />
        {photoItem && !outboxItem && (
          <Badge
            icon="image-outline"
            tone={photoItem.status === "rejected" ? "error" : "warning"}
            label={t(`reports.photo.${photoItem.status}`)}
          />
        )}
        <Text variant="caption">{age}</Text>
      </Row>
      {!isForReviewer && Boolean(reviewNote) && (
        <Text
          variant="label"
          color="link"
          numberOfLines={3}
          style={styles.status}
        >
          {t("reports.mine.note", { note: reviewNote })}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: 12 },
  status: { marginTop: 6 },
});
