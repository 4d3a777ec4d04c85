import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { IconButton } from "~/components/IconButton";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Row } from "~/components/Row";
import { ReportContent } from "~/containers/Report/ReportContent";
import { ReportFacts } from "~/containers/Report/ReportFacts";
import { ReportReview } from "~/containers/Report/ReportReview";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useIsWide } from "~/hooks/useIsWide";
import { useSelectedId } from "~/hooks/useSelectedId";
import { ScrollColumn } from "~/layout/Column";
import { getReportQuery } from "~/stores/reports/reportQueries";
import { defineStyles } from "~/theme/defineStyles";
import { ReviewDialog } from "./ReviewDialog";

/** The selected report, with the admin's actions under it. */
export function ReportDetail({ listedReport, hasMap }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [reportId, setSelectedId] = useSelectedId();
  const [isReviewing, setIsReviewing] = useState(false);
  const query = useApiQuery({
    ...getReportQuery(reportId),
    // The list's copy shows at once, and is refetched as stale.
    initialData: listedReport,
    initialDataUpdatedAt: 0,
  });
  const report = query.data;
  if (!report) return <QueryPlaceholder query={query} />;

  const isReviewed = report.status === "reviewed";
  return (
    <>
      <ScrollColumn>
        <ReportContent
          isForReviewer
          report={report}
          action={
            isWide && (
              <IconButton
                icon="close"
                label={t("common.close")}
                onPress={() => setSelectedId(undefined)}
              />
            )
          }
        />
        {isReviewed && <ReportReview report={report} />}
        <ReportFacts report={report} hasMap={hasMap} />
      </ScrollColumn>
      <Row style={styles.actions}>
        <Button
          variant="outlined"
          label={t("reports.console.draftAlert")}
          style={styles.action}
          onPress={() => navigation.navigate("AlertComposer", { reportId })}
        />
        {!isReviewed && (
          <Button
            icon="check"
            label={t("reports.console.startReview")}
            style={styles.action}
            onPress={() => setIsReviewing(true)}
          />
        )}
      </Row>
      {isReviewing && (
        <ReviewDialog report={report} onDismiss={() => setIsReviewing(false)} />
      )}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  actions: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    backgroundColor: colors.card,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  action: { flexGrow: 1 },
}));
