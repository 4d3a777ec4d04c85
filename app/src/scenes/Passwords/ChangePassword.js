import { changePasswordSchema } from "@portolan/rules/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import { TextField } from "~/components/TextField";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { NewPasswordField } from "./NewPasswordField";
import { PasswordScreen } from "./PasswordScreen";

export function ChangePassword() {
  const { t } = useTranslation();
  const navigation = useFocusedNavigation();
  const { api, feedback } = useServices();

  const form = useValidatedForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: "", password: "" },
    async onSubmit(passwords) {
      try {
        await api.post("/me/password", passwords);
        feedback.showMessage(t("passwords.change.done"));
        navigation.goBack();
      } catch (error) {
        if (!error.details?.fields?.currentPassword) throw error;
        form.setError("currentPassword", {
          message: t("passwords.change.incorrect"),
        });
      }
    },
  });

  return (
    <PasswordScreen
      form={form}
      icon="lock-reset"
      title={t("passwords.change.title")}
      introduction={t("passwords.change.introduction")}
      submitLabel={t("common.save")}
    >
      <TextField
        control={form.control}
        name="currentPassword"
        type="password"
        label={t("passwords.change.currentPassword")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField form={form} />
    </PasswordScreen>
  );
}
