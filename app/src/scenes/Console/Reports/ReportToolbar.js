import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { ChipGroup } from "~/components/ChipGroup";
import { Row } from "~/components/Row";
import { CsvExportButton } from "~/containers/CsvExportButton";
import { FiltersDialog } from "./FiltersDialog";

const STATUSES = [null, "sent", "reviewed"];

/** Filters and export. `children` are more buttons. */
export function ReportToolbar({ filters, onFiltersChange, children }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { status, ...dialogFilters } = filters;
  const count = Object.values(dialogFilters).filter(Boolean).length;

  return (
    <View style={styles.toolbar}>
      <ChipGroup
        label={t("reports.console.status")}
        options={STATUSES.map((value) => ({
          value,
          label: t(`reports.console.statusFilter.${value ?? "all"}`),
        }))}
        value={status}
        onChange={(value) => onFiltersChange({ ...filters, status: value })}
      />
      <Row>
        <Button
          isCompact
          variant={count > 0 ? "filled" : "outlined"}
          icon="filter-variant"
          label={t(
            `reports.console.${count > 0 ? "activeFilters" : "filters"}`,
            { count },
          )}
          style={styles.filters}
          onPress={() => setIsDialogOpen(true)}
        />
        {children}
        <CsvExportButton
          label={t("reports.console.export")}
          path="/reports/export"
          params={filters}
          fileName={t("reports.console.exportFileName")}
        />
      </Row>
      {isDialogOpen && (
        <FiltersDialog
          filters={filters}
          onChange={onFiltersChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
  filters: { marginRight: "auto" },
});
