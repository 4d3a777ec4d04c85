import { formatPhone } from "@portolan/rules/accounts.js";
import {
  listMemberDifferences,
  mergeMemberChanges,
} from "@portolan/rules/members.js";
import { newMemberSchema } from "@portolan/rules/schemas/accounts.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SubmitButton } from "~/components/SubmitButton";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useMemberApi } from "~/hooks/useMemberApi";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { Screen } from "~/layout/Screen";
import { getMemberQuery } from "~/stores/administrationQueries";
import { MemberFields } from "./MemberFields";

const formSchema = newMemberSchema.omit({ email: true, features: true });

function EditMemberForm({ initialMember }) {
  const { t } = useTranslation();
  const navigation = useFocusedNavigation();
  const { feedback } = useServices();
  const memberApi = useMemberApi();
  const [member] = useState(initialMember);
  const { displayName, role, locale, phone } = member;

  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: {
      displayName,
      role,
      locale,
      phone: phone ? formatPhone(phone) : "",
    },
    async onSubmit(values) {
      // Only edited fields are sent, so that someone else's change is not undone.
      const differences = listMemberDifferences(
        member,
        mergeMemberChanges(member, values),
      );
      const changes = Object.fromEntries(
        differences.map(({ field, to }) => [field, to]),
      );
      try {
        await memberApi.changeMember(member.id, changes);
        feedback.showMessage(t("members.saved"));
        releaseGuard();
        navigation.goBack();
      } catch (error) {
        if (error.details?.reason !== "last_admin") throw error;
        form.setError("role", { message: t("members.lastAdmin") });
      }
    },
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      title={t("members.editor.editTitle")}
      footer={<SubmitButton form={form} label={t("common.save")} />}
    >
      <MemberFields control={form.control} />
    </Screen>
  );
}

export function EditMember({ route }) {
  const { t } = useTranslation();
  const query = useApiQuery(getMemberQuery(route.params.id));
  if (query.data) return <EditMemberForm initialMember={query.data} />;
  return (
    <Screen title={t("members.editor.editTitle")}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
