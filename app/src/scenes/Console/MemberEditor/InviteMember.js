import { ROLES } from "@portolan/rules/accounts.js";
import { newMemberSchema } from "@portolan/rules/schemas/accounts.js";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "~/components/Field";
import { SubmitButton } from "~/components/SubmitButton";
import { TextField } from "~/components/TextField";
import { FeatureSwitches } from "~/containers/FeatureSwitches";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useMemberApi } from "~/hooks/useMemberApi";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { Screen } from "~/layout/Screen";
import { MemberFields } from "./MemberFields";

function PlanField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "features" });
  return (
    <Field label={t("members.plan.title")}>
      <FeatureSwitches
        features={field.value}
        onChange={(change) => field.onChange({ ...field.value, ...change })}
      />
    </Field>
  );
}

export function InviteMember({ route }) {
  const { t, i18n } = useTranslation();
  const navigation = useFocusedNavigation();
  const { feedback, platform } = useServices();
  const memberApi = useMemberApi();
  const [id] = useState(platform.createId);

  const form = useValidatedForm({
    schema: newMemberSchema,
    defaultValues: {
      email: "",
      displayName: "",
      role: ROLES.find((role) => role === route.params?.role) ?? "traveller",
      locale: i18n.language,
      phone: "",
      features: { assistance: true, tracking: true, secureTrip: true },
    },
    async onSubmit(member) {
      try {
        await memberApi.inviteMember({ ...member, id });
        feedback.showMessage(t("members.invitationsQueued", { count: 1 }));
        releaseGuard();
        navigation.goBack();
      } catch (error) {
        if (error.details?.reason !== "email_taken") throw error;
        form.setError(
          "email",
          { message: t("members.editor.emailTaken") },
          { shouldFocus: true },
        );
      }
    },
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      title={t("members.editor.inviteTitle")}
      footer={
        <SubmitButton form={form} label={t("members.editor.sendInvitation")} />
      }
    >
      <TextField
        control={form.control}
        name="email"
        type="email"
        autoComplete="off"
        label={t("members.fields.email")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("displayName")}
      />
      <MemberFields control={form.control} />
      {form.watch("role") === "traveller" && (
        <PlanField control={form.control} />
      )}
    </Screen>
  );
}
