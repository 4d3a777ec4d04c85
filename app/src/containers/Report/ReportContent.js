import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import {
  getReportAppearance,
  ReportSeverityBadge,
  ReportStatusBadge,
} from "~/components/ReportBadges";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { ReportPhoto } from "./ReportPhoto";

/**
 * What was reported: category, severity, description and photo.
 * @param {import("react").ReactNode} [props.action] shown beside the title
 */
export function ReportContent({ report, isForReviewer, action }) {
  const { t } = useTranslation();
  return (
    <Card isPadded>
      <View style={styles.header}>
        <IconTile {...getReportAppearance(report)} />
        <View style={styles.titles}>
          <Text variant="heading" role="heading" aria-level={2}>
            {t(`reports.category.${report.category}`)}
          </Text>
          {isForReviewer && (
            <Text variant="caption">
              {t("reports.detail.author", { name: report.authorName })}
            </Text>
          )}
        </View>
        {action}
      </View>
      <Row>
        <ReportSeverityBadge severity={report.severity} />
        <ReportStatusBadge
          status={report.status}
          isForReviewer={isForReviewer}
        />
      </Row>
      <Text selectable>{report.description}</Text>
      <ReportPhoto report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
});
