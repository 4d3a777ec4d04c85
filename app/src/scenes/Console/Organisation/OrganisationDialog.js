import { formatPhone } from "@portolan/rules/accounts.js";
import { organisationSchema } from "@portolan/rules/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import { FormDialog } from "~/components/FormDialog";
import { TextField } from "~/components/TextField";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { ADMINISTRATION_KEY } from "~/stores/administrationQueries";

export function OrganisationDialog({ organisation, onDismiss }) {
  const { t } = useTranslation();
  const { api, session, serverCache, feedback } = useServices();

  const form = useValidatedForm({
    schema: organisationSchema,
    defaultValues: {
      name: organisation.name,
      assistancePhone: formatPhone(organisation.assistancePhone),
    },
    async onSubmit(fields) {
      const saved = await api.patch("/organisation", fields);
      await session.updateUser({ ...session.getUser(), organisation: saved });
      serverCache.refresh(ADMINISTRATION_KEY);
      feedback.showMessage(t("members.saved"));
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t("organisation.title")}
      submitLabel={t("common.save")}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="name"
        label={t("members.fields.name")}
      />
      <TextField
        control={form.control}
        name="assistancePhone"
        type="phone"
        autoComplete="off"
        label={t("members.fields.assistancePhone")}
        hint={t("organisation.assistancePhoneAdvice")}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
