import { ROLES } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "~/components/ChipGroup";
import { Dialog } from "~/components/Dialog";

const ANY_ROLE = "any";

/** @param {string} [props.role] undefined stands for every role. A choice applies at once. */
export function RoleFilterDialog({ role, onChange, onDismiss }) {
  const { t } = useTranslation();
  const options = [
    { value: ANY_ROLE, label: t("members.list.anyRole") },
    ...ROLES.map((value) => ({ value, label: t(`members.roles.${value}`) })),
  ];
  return (
    <Dialog
      title={t("members.list.filterByRole")}
      dismissLabel={t("common.done")}
      onDismiss={onDismiss}
    >
      <ChipGroup
        label={t("members.fields.role")}
        options={options}
        value={role ?? ANY_ROLE}
        onChange={(choice) =>
          onChange(choice === ANY_ROLE ? undefined : choice)
        }
      />
    </Dialog>
  );
}
