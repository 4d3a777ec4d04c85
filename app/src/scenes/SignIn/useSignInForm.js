import { loginSchema } from "@portolan/rules/schemas/accounts.js";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";

/** @returns the form of useValidatedForm, with `isSessionExpired` */
export function useSignInForm() {
  const { t } = useTranslation();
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
  return { ...form, isSessionExpired: Boolean(expiredUser) };
}
