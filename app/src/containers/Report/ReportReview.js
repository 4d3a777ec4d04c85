import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useFormat } from "~/i18n/useFormat";

/** Who reviewed a report and when, with their note. */
export function ReportReview({ report }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { reviewerName, reviewedAt, reviewNote } = report;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="check-all" tone="success" />}
        title={
          reviewerName
            ? t("reports.detail.reviewedBy", { name: reviewerName })
            : t("reports.status.reviewed")
        }
        subtitle={formatDateTime(reviewedAt)}
      />
      {Boolean(reviewNote) && (
        <Text selectable style={styles.note}>
          {reviewNote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ note: { padding: 14 } });
