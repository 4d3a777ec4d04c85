import { MINUTE_MS } from "@portolan/rules/durations.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { ChipGroup } from "~/components/ChipGroup";
import { IconButton } from "~/components/IconButton";
import { Row } from "~/components/Row";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";
import { FiltersDialog } from "./FiltersDialog";

const STATUSES = [null, "sent", "reviewed"];
const CSV_TYPE = "text/csv";

function ExportButton({ filters }) {
  const { t } = useTranslation();
  const { api, platform } = useServices();

  async function exportReports() {
    const bytes = await api.get("/reports/export", {
      params: filters,
      accept: CSV_TYPE,
      timeoutMs: MINUTE_MS,
    });
    const name = t("reports.console.exportFileName");
    await platform.fileExchange.saveFile({ name, mimeType: CSV_TYPE, bytes });
  }

  const { run, isBusy } = useAction(exportReports);
  return (
    <IconButton
      color="link"
      icon="tray-arrow-down"
      label={t("reports.console.export")}
      disabled={isBusy}
      onPress={run}
    />
  );
}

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
        <ExportButton filters={filters} />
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
