import { reviewSchema } from "@portolan/rules/reports.js";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Dialog } from "~/components/Dialog";
import { Notice } from "~/components/Notice";
import { TextField } from "~/components/TextField";
import { useServices } from "~/hooks/useServices";
import { useStoredValue } from "~/hooks/useStoredValue";
import { useUser } from "~/hooks/useUser";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { getReportQuery, REPORTS_KEY } from "~/stores/reports/reportQueries";

export function ReviewDialog({ report, onDismiss }) {
  const { t } = useTranslation();
  const { api, serverCache, feedback } = useServices();
  const user = useUser();
  const [note, saveNote] = useStoredValue(`reviewNote.${report.id}`, "");

  const form = useValidatedForm({
    schema: reviewSchema,
    defaultValues: { note },
    async onSubmit(review) {
      const reviewed = await api
        .post(`/reports/${report.id}/review`, review)
        .finally(() => void serverCache.refresh(REPORTS_KEY));
      const { queryKey } = getReportQuery(report.id);
      serverCache.queryClient.setQueryData(queryKey, reviewed);
      saveNote(undefined);
      feedback.showMessage(t("reports.console.reviewed"));
      onDismiss();
    },
  });

  function saveNoteAndDismiss() {
    saveNote(form.getValues("note") || undefined);
    onDismiss();
  }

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
      onDismiss={saveNoteAndDismiss}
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
