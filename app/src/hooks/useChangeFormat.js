import { formatPhone } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";

/** Returns a function that words a `{field, from, to}` of a member or organisation. */
export function useChangeFormat() {
  const { t } = useTranslation();

  function formatValue(field, value) {
    if (typeof value === "boolean")
      return t(value ? "members.change.on" : "members.change.off");
    if (field === "role") return t(`members.roles.${value}`);
    if (field === "locale") return t(`common.languages.${value}`);
    return ["phone", "assistancePhone"].includes(field)
      ? formatPhone(value)
      : value;
  }

  return function formatChange({ field, from, to }) {
    if (field === "active") {
      return t(
        to ? "members.change.reactivated" : "members.change.deactivated",
      );
    }
    const label = t(`members.fields.${field}`);
    if (to === undefined) return t("members.change.withoutValue", { label });
    const values = typeof from === "string" ? [from, to] : [to];
    return t("members.change.withValue", {
      label,
      value: values.map((value) => formatValue(field, value)).join(" → "),
    });
  };
}
