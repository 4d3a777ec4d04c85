import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { Notice } from "~/components/Notice";
import { SubmitButton } from "~/components/SubmitButton";
import { TextField } from "~/components/TextField";
import { AccountEmailField } from "~/containers/AccountEmailField";

export function SignInForm({ form, onForgotPassword }) {
  const { t } = useTranslation();
  return (
    <Card isPadded>
      {form.isSessionExpired && <Notice message={t("signIn.expired")} />}
      <AccountEmailField
        control={form.control}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <TextField
        control={form.control}
        name="password"
        type="password"
        label={t("signIn.password")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("signIn.submit")} />
      <Button
        variant="text"
        label={t("signIn.forgotPassword")}
        onPress={onForgotPassword}
      />
    </Card>
  );
}
