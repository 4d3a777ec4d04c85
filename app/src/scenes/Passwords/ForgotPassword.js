import { forgotPasswordSchema } from "@portolan/rules/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import { AccountEmailField } from "~/containers/AccountEmailField";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { PasswordScreen } from "./PasswordScreen";

export function ForgotPassword({ route }) {
  const { t } = useTranslation();
  const navigation = useFocusedNavigation();
  const { http } = useServices();

  const form = useValidatedForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params?.email ?? "" },
    async onSubmit({ email }) {
      await http.send("POST", "/auth/forgot-password", { body: { email } });
      navigation.replace("SetPassword", { email, isCodeRequested: true });
    },
  });

  return (
    <PasswordScreen
      form={form}
      icon="lock-question"
      title={t("passwords.forgot.title")}
      introduction={t("passwords.forgot.introduction")}
      submitLabel={t("passwords.forgot.submit")}
      link={{
        label: t("passwords.forgot.haveCode"),
        onPress: () =>
          navigation.replace("SetPassword", { email: form.getValues("email") }),
      }}
    >
      <AccountEmailField
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </PasswordScreen>
  );
}
