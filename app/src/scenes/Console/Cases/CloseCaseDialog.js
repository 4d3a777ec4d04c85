import { outcomeSchema } from "@portolan/rules/assistance.js";
import { useTranslation } from "react-i18next";
import { FormDialog } from "~/components/FormDialog";
import { Text } from "~/components/Text";
import { TextField } from "~/components/TextField";
import { useSelectedId } from "~/hooks/useSelectedId";
import { useServices } from "~/hooks/useServices";
import { useStoredValue } from "~/hooks/useStoredValue";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { useCaseRequest } from "./useCaseRequest";

export function CloseCaseDialog({ assistCase, lastSeenMessageId, onDismiss }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const postToCase = useCaseRequest(assistCase.id);
  const [, setSelectedId] = useSelectedId();
  const [draft, setDraft] = useStoredValue(
    `caseDraft:${assistCase.id}:outcome`,
    "",
  );
  const name = assistCase.traveller.displayName;

  const form = useValidatedForm({
    schema: outcomeSchema,
    defaultValues: { outcome: draft },
    async onSubmit({ outcome }) {
      const closedCase = await postToCase("close", {
        outcome,
        lastSeenMessageId,
      });
      if (!closedCase) return dismissWithDraft();
      setDraft(undefined);
      setSelectedId(undefined);
      feedback.showMessage(t("assistance.close.done"));
    },
  });

  function dismissWithDraft() {
    setDraft(form.getValues("outcome"));
    onDismiss();
  }

  return (
    <FormDialog
      form={form}
      title={t("assistance.close.title")}
      onDismiss={dismissWithDraft}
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
