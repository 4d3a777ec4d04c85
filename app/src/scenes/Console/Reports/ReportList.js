import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { EmptyState } from "~/components/EmptyState";
import { IconButton } from "~/components/IconButton";
import { PagedList } from "~/components/PagedList";
import { ReportRow } from "~/containers/Report/ReportRow";
import { useIsWide } from "~/hooks/useIsWide";
import { useSelectedId } from "~/hooks/useSelectedId";
import { NO_FILTERS } from "./FiltersDialog";
import { NoReportsYet } from "./NoReportsYet";
import { ReportsMap } from "./ReportsMap";
import { ReportToolbar } from "./ReportToolbar";

function NoReports({ filters, onFiltersChange }) {
  const { t } = useTranslation();
  return Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="filter-off-outline"
      title={t("reports.console.noMatchTitle")}
      message={t("reports.console.noMatchMessage")}
      action={{
        label: t("reports.console.clearFilters"),
        variant: "outlined",
        onPress: () => onFiltersChange(NO_FILTERS),
      }}
    />
  ) : (
    <NoReportsYet />
  );
}

/** The toolbar and the list. A phone has no room for both list and map, so it switches. */
export function ReportList({ query, filters, onFiltersChange }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useSelectedId();
  const [isMapChosen, setIsMapChosen] = useState(false);

  return (
    <>
      <ReportToolbar filters={filters} onFiltersChange={onFiltersChange}>
        {!isWide && (
          <IconButton
            color="link"
            icon={isMapChosen ? "format-list-bulleted" : "map-outline"}
            label={t(`reports.console.${isMapChosen ? "showList" : "showMap"}`)}
            onPress={() => setIsMapChosen(!isMapChosen)}
          />
        )}
      </ReportToolbar>
      <Divider />
      {isMapChosen && !isWide ? (
        <ReportsMap filters={filters} />
      ) : (
        <PagedList
          query={query}
          renderRow={(report) => (
            <ReportRow
              isForReviewer
              report={report}
              isSelected={report.id === selectedId}
              onPress={() => setSelectedId(report.id)}
            />
          )}
          emptyState={
            <NoReports filters={filters} onFiltersChange={onFiltersChange} />
          }
        />
      )}
    </>
  );
}
