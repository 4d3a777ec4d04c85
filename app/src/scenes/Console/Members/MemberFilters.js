import { ROLES } from "@portolan/rules/accounts.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipGroup } from "~/components/ChipGroup";
import { IconButton } from "~/components/IconButton";
import { SearchField } from "~/components/SearchField";
import { useFormat } from "~/i18n/useFormat";

const ANY_ROLE = "any";
const STATUS_CHOICES = ["total", "invited", "deactivated"];

/** @param {object} [props.counts] by status, once loaded */
export function MemberFilters({ filter, counts, selection, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isRoleShown, setIsRoleShown] = useState(false);
  const changeFilter = (changes) => onChange({ ...filter, ...changes });

  function toggleRoleFilter() {
    if (isRoleShown) changeFilter({ role: undefined });
    setIsRoleShown(!isRoleShown);
  }

  const statusOptions = STATUS_CHOICES.map((value) => {
    const name = t(`members.list.statusFilters.${value}`);
    return {
      value,
      label: counts ? `${name} ${formatNumber(counts[value])}` : name,
    };
  });
  const roleOptions = [
    { value: ANY_ROLE, label: t("members.list.anyRole") },
    ...ROLES.map((value) => ({ value, label: t(`members.roles.${value}`) })),
  ];

  return (
    <View style={styles.container}>
      <View style={styles.searchRow}>
        <SearchField
          label={t("members.list.search")}
          value={filter.q}
          style={styles.search}
          onChange={(q) => changeFilter({ q })}
        />
        <IconButton
          icon="filter-variant"
          label={t("members.list.filterByRole")}
          tone={isRoleShown ? "info" : undefined}
          aria-expanded={isRoleShown}
          onPress={toggleRoleFilter}
        />
        <IconButton
          icon={
            selection.isActive ? "close" : "checkbox-multiple-marked-outline"
          }
          label={t(
            selection.isActive
              ? "members.selection.stop"
              : "members.selection.start",
          )}
          tone={selection.isActive ? "info" : undefined}
          onPress={selection.toggleActive}
        />
      </View>
      <ChipGroup
        label={t("members.list.status")}
        options={statusOptions}
        value={filter.status ?? "total"}
        onChange={(choice) =>
          changeFilter({ status: choice === "total" ? undefined : choice })
        }
      />
      {isRoleShown && (
        <ChipGroup
          label={t("members.fields.role")}
          options={roleOptions}
          value={filter.role ?? ANY_ROLE}
          onChange={(choice) =>
            changeFilter({ role: choice === ANY_ROLE ? undefined : choice })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, padding: 12 },
  searchRow: { flexDirection: "row", alignItems: "center" },
  search: { flex: 1, marginRight: 4 },
});
