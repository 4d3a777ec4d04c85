import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "~/components/Chip";
import { ChipGroup } from "~/components/ChipGroup";
import { IconButton } from "~/components/IconButton";
import { SearchField } from "~/components/SearchField";
import { useFormat } from "~/i18n/useFormat";
import { RoleFilterDialog } from "./RoleFilterDialog";

const STATUS_CHOICES = ["total", "invited", "deactivated"];

/** @param {object} [props.counts] by status, once loaded */
export function MemberFilters({ filter, counts, selection, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isChoosingRole, setIsChoosingRole] = useState(false);
  const changeFilter = (changes) => onChange({ ...filter, ...changes });

  const statusOptions = STATUS_CHOICES.map((value) => {
    const name = t(`members.list.statusFilters.${value}`);
    return {
      value,
      label: counts ? `${name} ${formatNumber(counts[value])}` : name,
    };
  });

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
          tone={filter.role && "info"}
          onPress={() => setIsChoosingRole(true)}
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
      {filter.role && (
        <Chip
          isSelected
          icon="close"
          tone="info"
          label={t(`members.roles.${filter.role}`)}
          style={styles.role}
          onPress={() => changeFilter({ role: undefined })}
        />
      )}
      {isChoosingRole && (
        <RoleFilterDialog
          role={filter.role}
          onChange={(role) => changeFilter({ role })}
          onDismiss={() => setIsChoosingRole(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, padding: 12 },
  searchRow: { flexDirection: "row", alignItems: "center" },
  search: { flex: 1, marginRight: 4 },
  role: { alignSelf: "flex-start" },
});
