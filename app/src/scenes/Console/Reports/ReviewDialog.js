import { reviewSchema } from "@portolan/rules/schemas/reports.js";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Dialog } from "~/components/Dialog";
import { Notice } from "~/components/Notice";
import { TextField } from "~/components/TextField";
import { useDraftForm } from "~/hooks/useDraftForm";
import { useServices } from "~/hooks/useServices";
import { useUser } from "~/hooks/useUser";
import { getReportQuery, REPORTS_KEY } from "~/stores/reports/reportQueries";

export function ReviewDialog({ report, onDismiss }) {
  const { t } = useTranslation();
  const { api, serverCache, feedback } = useServices();
  const user = useUser();

  const form = useDraftForm({
    schema: reviewSchema,
    draftKey: `reviewNote.${report.id}`,
    draftField: "note",
    async onSubmit(review) {
      const reviewed = await api
        .post(`/reports/${report.id}/review`, review)
        .finally(() => void serverCache.refresh(REPORTS_KEY));
      const { queryKey } = getReportQuery(report.id);
      serverCache.queryClient.setQueryData(queryKey, reviewed);
      form.clearDraft();
      feedback.showMessage(t("reports.console.reviewed"));
      onDismiss();
    },
  });

  const isReviewedByColleague =
    report.status === "reviewed" && report.reviewedBy !== user?.id;
  return (
    <Dialog
      title={t("reports.console.reviewTitle")}
      actions={
        <Button
          isCompact
          label={t("reports.console.review")}
          disabled={isReviewedByColleague}
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      }
      onDismiss={onDismiss}
    >
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t("reports.console.note")}
        hint={t("reports.console.noteHint", { name: report.authorName })}
      />
      {isReviewedByColleague && (
        <Notice
          message={t("reports.console.alreadyReviewed", {
            name: report.reviewerName,
          })}
        />
      )}
      {!isReviewedByColleague && form.submitError && (
        <Notice tone="error" message={form.submitError} />
      )}
    </Dialog>
  );
}
