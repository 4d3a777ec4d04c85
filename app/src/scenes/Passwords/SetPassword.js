import { setPasswordSchema } from "@portolan/rules/schemas/accounts.js";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "~/components/TextField";
import { AccountEmailField } from "~/containers/AccountEmailField";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { NewPasswordField } from "./NewPasswordField";
import { PasswordScreen } from "./PasswordScreen";

/** Only a mail's link gives `code`. */
function getIntroductionKey({ code, isCodeRequested }) {
  if (code) return "passwords.set.fromLink";
  return isCodeRequested
    ? "passwords.set.afterRequest"
    : "passwords.set.introduction";
}

/** Accepts an invitation or a reset code, then signs in. */
export function SetPassword({ navigation, route }) {
  const { t } = useTranslation();
  const { http, session } = useServices();
  const { email = "", code = "", isCodeRequested } = route.params ?? {};
  // A code works once, so a retry after a failed sign-in must not send it again.
  const usedCode = useRef(null);

  const form = useValidatedForm({
    schema: setPasswordSchema,
    subject: "passwords",
    defaultValues: { email, code, password: "" },
    async onSubmit(body) {
      try {
        if (usedCode.current !== body.code) {
          await http.send("POST", "/auth/set-password", { body });
          usedCode.current = body.code;
        }
        await session.signIn(body);
      } catch (error) {
        if (!error.details?.fields?.code) throw error;
        form.setError("code", { message: t("passwords.set.refusedCode") });
      }
    },
  });

  return (
    <PasswordScreen
      form={form}
      icon="email-lock"
      title={t("passwords.set.title")}
      introduction={t(getIntroductionKey({ code, isCodeRequested }))}
      submitLabel={t("passwords.set.submit")}
      link={{
        label: t("passwords.set.requestCode"),
        onPress: () =>
          navigation.replace("ForgotPassword", {
            email: form.getValues("email"),
          }),
      }}
    >
      <AccountEmailField
        control={form.control}
        onSubmitEditing={() => form.setFocus("code")}
      />
      <TextField
        control={form.control}
        name="code"
        label={t("passwords.set.code")}
        placeholder={t("passwords.set.codePlaceholder")}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField form={form} />
    </PasswordScreen>
  );
}
