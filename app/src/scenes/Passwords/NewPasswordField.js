import { MIN_PASSWORD_LENGTH } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { TextField } from "~/components/TextField";

/** The last field of a form that sets a password. */
export function NewPasswordField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="password"
      type="password"
      label={t("passwords.newPassword")}
      hint={t("passwords.newPasswordHint", { minimum: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={form.submit}
    />
  );
}
