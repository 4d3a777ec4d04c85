import { outcomeSchema } from "@portolan/rules/schemas/assistance.js";
import { useTranslation } from "react-i18next";
import { FormDialog } from "~/components/FormDialog";
import { Text } from "~/components/Text";
import { TextField } from "~/components/TextField";
import { useDraftForm } from "~/hooks/useDraftForm";
import { useSelectedId } from "~/hooks/useSelectedId";
import { useServices } from "~/hooks/useServices";
import { useCaseRequest } from "./useCaseRequest";

export function CloseCaseDialog({ assistCase, lastSeenMessageId, onDismiss }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const postToCase = useCaseRequest(assistCase.id);
  const [, setSelectedId] = useSelectedId();
  const name = assistCase.traveller.displayName;

  const form = useDraftForm({
    schema: outcomeSchema,
    draftKey: `caseDraft:${assistCase.id}:outcome`,
    draftField: "outcome",
    async onSubmit({ outcome }) {
      const closedCase = await postToCase("close", {
        outcome,
        lastSeenMessageId,
      });
      if (!closedCase) return onDismiss();
      form.clearDraft();
      setSelectedId(undefined);
      feedback.showMessage(t("assistance.close.done"));
    },
  });

  return (
    <FormDialog
      form={form}
      title={t("assistance.close.title")}
      onDismiss={onDismiss}
      submitLabel={t("assistance.actions.closeCase")}
    >
      <Text>{t("assistance.close.message", { name })}</Text>
      <TextField
        multiline
        control={form.control}
        name="outcome"
        label={t("assistance.close.outcome")}
        hint={t("assistance.close.outcomeHint", { name })}
      />
    </FormDialog>
  );
}
