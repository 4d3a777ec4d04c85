import { ROLES } from "@portolan/rules/accounts.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "~/components/ChipGroup";
import { FormField } from "~/components/FormField";
import { LanguageControl } from "~/components/LanguageControl";
import { TextField } from "~/components/TextField";

/** The fields that inviting and editing share. Autofill is off: it would offer the admin's own details. */
export function MemberFields({ control }) {
  const { t } = useTranslation();
  const role = useWatch({ control, name: "role" });
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t("members.fields.displayName")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="role"
        input={ChipGroup}
        label={t("members.fields.role")}
        hint={t(`members.roleHints.${role}`)}
        options={ROLES.map((value) => ({
          value,
          label: t(`members.roles.${value}`),
        }))}
      />
      <FormField
        control={control}
        name="locale"
        input={LanguageControl}
        label={t("members.fields.locale")}
        hint={t("members.localeHint")}
      />
      <TextField
        control={control}
        name="phone"
        type="phone"
        autoComplete="off"
        label={t("members.fields.phone")}
        hint={t("members.editor.phoneHint")}
      />
    </>
  );
}
