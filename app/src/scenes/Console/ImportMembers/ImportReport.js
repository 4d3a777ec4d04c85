import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { Notice } from "~/components/Notice";
import { StatRow } from "~/components/StatRow";
import { Text } from "~/components/Text";
import { useFormat } from "~/i18n/useFormat";
import { ImportRow } from "./ImportRow";

function getSummaryKey({ report, isApplied }) {
  if (isApplied)
    return report.created > 0 ? "appliedWithInvitations" : "applied";
  return report.created + report.updated > 0 ? "preview" : "noChange";
}

/** What a file will change, errors first. Once it is applied, only the skipped rows stay. */
export function ImportReport({ upload, isApplying, onChooseFile }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { file, report, isApplied } = upload;

  const rows = useMemo(
    () =>
      (isApplied ? ["error"] : ["error", "update", "create"]).flatMap(
        (action) => report.rows.filter((row) => row.action === action),
      ),
    [report, isApplied],
  );
  const stats = ["created", "updated", "errors"].map((name) => ({
    label: t(`members.import.counts.${name}`, { count: report[name] }),
    value: formatNumber(report[name]),
    color: name === "errors" && report.errors > 0 ? "error" : "text",
  }));
  const rowCounts = [
    t("members.import.rows", { count: report.rows.length }),
    report.unchanged > 0 &&
      t("members.import.unchangedRows", { count: report.unchanged }),
  ];

  const header = (
    <View style={styles.header}>
      <Card>
        <ListRow
          icon="file-delimited-outline"
          title={file.name}
          subtitle={rowCounts.filter(Boolean).join(" · ")}
          maxLines={2}
          trailing={
            <Button
              variant="text"
              label={t("members.import.replaceFile")}
              disabled={isApplying}
              onPress={onChooseFile}
            />
          }
        />
        <StatRow stats={stats} />
      </Card>
      <Notice
        tone={isApplied ? "success" : "info"}
        message={t(`members.import.summaries.${getSummaryKey(upload)}`)}
      />
      {report.ignoredHeadings.length > 0 && (
        <Notice
          message={t("members.import.ignoredColumns", {
            count: report.ignoredHeadings.length,
            headings: report.ignoredHeadings.join(", "),
          })}
        />
      )}
      {report.errors > 0 && (
        <Text variant="caption">{t("members.import.skippedRows")}</Text>
      )}
    </View>
  );

  return (
    <FlashList
      // A new list starts at the top, where the outcome is.
      key={isApplied ? "applied" : "preview"}
      data={rows}
      keyExtractor={(row) => String(row.line)}
      renderItem={({ item }) => <ImportRow row={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: 16 },
  header: { gap: 12, paddingBottom: 4 },
});
