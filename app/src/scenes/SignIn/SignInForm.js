import { loginSchema } from "@portolan/rules/accounts.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { Notice } from "~/components/Notice";
import { SubmitButton } from "~/components/SubmitButton";
import { TextField } from "~/components/TextField";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";

export function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useServices();
  const expiredUser = useStore(session.store, (state) => state.expiredUser);

  const form = useValidatedForm({
    schema: loginSchema,
    defaultValues: { email: expiredUser?.email ?? "", password: "" },
    async onSubmit(credentials) {
      try {
        await session.signIn(credentials);
      } catch (error) {
        if (error.status !== 401) throw error;
        form.setError("root", { message: t("signIn.incorrect") });
      }
    },
  });

  return (
    <Card isPadded>
      {expiredUser && <Notice message={t("signIn.expired")} />}
      <TextField
        control={form.control}
        name="email"
        type="email"
        label={t("signIn.email")}
        autoComplete="username"
        enterKeyHint="next"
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
        onPress={() => navigation.navigate("ForgotPassword")}
      />
    </Card>
  );
}
