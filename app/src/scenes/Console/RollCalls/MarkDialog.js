import { ANSWER_STATUSES } from "@portolan/rules/rollCalls.js";
import { markSchema } from "@portolan/rules/schemas/rollCalls.js";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "~/components/ChipGroup";
import { FormDialog } from "~/components/FormDialog";
import { FormField } from "~/components/FormField";
import { TextField } from "~/components/TextField";
import { APPEARANCE_BY_STATUS } from "~/containers/RollCall/statusAppearance";
import { useDraftForm } from "~/hooks/useDraftForm";
import { useIdempotentWrite } from "~/hooks/useIdempotentWrite";
import { useServices } from "~/hooks/useServices";
import { ROLL_CALLS_KEY } from "~/stores/rollCalls/rollCallQueries";

const formSchema = markSchema.pick({ status: true, note: true });

/** Records an answer on a person's behalf. No status is preselected. */
export function MarkDialog({
  rollCallId,
  person: { userId, displayName },
  onDismiss,
}) {
  const { t } = useTranslation();
  const { api, serverCache, feedback } = useServices();
  const postMark = useIdempotentWrite((body) =>
    api.post(`/roll-calls/${rollCallId}/marks`, body),
  );

  const form = useDraftForm({
    schema: formSchema,
    draftKey: `rollCallNote.${rollCallId}.${userId}`,
    draftField: "note",
    defaultValues: { status: null },
    async onSubmit(values) {
      await postMark({ ...values, userId });
      serverCache.refresh(ROLL_CALLS_KEY);
      form.clearDraft();
      feedback.showMessage(t("rollCalls.mark.done"));
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t("rollCalls.mark.title", { name: displayName })}
      submitLabel={t("common.save")}
      onDismiss={onDismiss}
    >
      <FormField
        control={form.control}
        name="status"
        label={t("rollCalls.mark.status")}
        input={ChipGroup}
        options={ANSWER_STATUSES.map((value) => ({
          value,
          label: t(`rollCalls.statuses.${value}`),
          icon: APPEARANCE_BY_STATUS[value].icon,
        }))}
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t("rollCalls.mark.note")}
        hint={t("rollCalls.mark.noteHint")}
      />
    </FormDialog>
  );
}
