import {
  REPORT_CATEGORIES,
  REPORT_SEVERITIES,
} from "@portolan/rules/reports.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipGroup } from "~/components/ChipGroup";
import { Dialog } from "~/components/Dialog";
import { Field } from "~/components/Field";
import { IconButton } from "~/components/IconButton";
import { CountrySelect } from "~/containers/CountrySelect";

export const NO_FILTERS = {
  status: null,
  category: null,
  severity: null,
  country: null,
};

const VALUES_BY_FILTER = {
  category: REPORT_CATEGORIES,
  severity: REPORT_SEVERITIES,
};

/** Category, severity and country. Each choice applies at once. */
export function FiltersDialog({ filters, onChange, onDismiss }) {
  const { t } = useTranslation();
  const setFilter = (name, value) => onChange({ ...filters, [name]: value });
  const countryLabel = t("common.country");

  return (
    <Dialog
      title={t("reports.console.filters")}
      dismissLabel={t("common.done")}
      onDismiss={onDismiss}
    >
      {Object.entries(VALUES_BY_FILTER).map(([name, values]) => (
        <Field key={name} label={t(`reports.console.${name}`)}>
          <ChipGroup
            label={t(`reports.console.${name}`)}
            options={[null, ...values].map((value) => ({
              value,
              label: t(
                value ? `reports.${name}.${value}` : "reports.console.any",
              ),
            }))}
            value={filters[name]}
            onChange={(value) => setFilter(name, value)}
          />
        </Field>
      ))}
      <Field label={countryLabel}>
        <View style={styles.countryRow}>
          <View style={styles.country}>
            <CountrySelect
              label={countryLabel}
              value={filters.country}
              onChange={(value) => setFilter("country", value)}
            />
          </View>
          {filters.country && (
            <IconButton
              icon="close"
              label={t("common.clearField", { label: countryLabel })}
              onPress={() => setFilter("country", null)}
            />
          )}
        </View>
      </Field>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  countryRow: { flexDirection: "row", alignItems: "center" },
  country: { flex: 1 },
});
