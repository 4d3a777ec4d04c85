import { formatPhone } from "@portolan/rules/accounts.js";
import { callbackNumberSchema } from "@portolan/rules/schemas/accounts.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "~/components/FormDialog";
import { ListRow } from "~/components/ListRow";
import { TextField } from "~/components/TextField";
import { useServices } from "~/hooks/useServices";
import { useUser } from "~/hooks/useUser";
import { useValidatedForm } from "~/hooks/useValidatedForm";

function CallbackNumberDialog({ phone, onDismiss }) {
  const { t } = useTranslation();
  const { profile, feedback } = useServices();
  const form = useValidatedForm({
    schema: callbackNumberSchema,
    defaultValues: { phone },
    async onSubmit(changes) {
      await profile.update(changes);
      feedback.showMessage(t("settings.phone.saved"));
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t("settings.phone.title")}
      submitLabel={t("common.save")}
      onDismiss={onDismiss}
    >
      <TextField
        autoFocus
        control={form.control}
        name="phone"
        type="phone"
        label={t("settings.phone.label")}
        hint={t("settings.phone.hint")}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

export function CallbackNumberRow() {
  const { t } = useTranslation();
  const user = useUser();
  const [isEditing, setIsEditing] = useState(false);
  const phone = user.phone && formatPhone(user.phone);
  return (
    <>
      <ListRow
        icon="phone-incoming-outline"
        title={t("settings.phone.title")}
        subtitle={phone ?? t("settings.phone.none")}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <CallbackNumberDialog
          phone={phone}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
