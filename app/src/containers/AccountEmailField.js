import { useTranslation } from "react-i18next";
import { TextField } from "~/components/TextField";

/** The `email` field that a password manager pairs with the password. Other props go to TextField. */
export function AccountEmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      type="email"
      label={t("signIn.email")}
      autoComplete="username"
      enterKeyHint="next"
      {...props}
    />
  );
}
