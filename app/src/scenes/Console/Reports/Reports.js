import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useApiPages } from "~/hooks/useApiPages";
import { useSelectedId } from "~/hooks/useSelectedId";
import { ListDetailScreen } from "~/layout/ListDetailScreen";
import { getReportListQuery } from "~/stores/reports/reportQueries";
import { defineStyles } from "~/theme/defineStyles";
import { NO_FILTERS } from "./FiltersDialog";
import { ReportDetail } from "./ReportDetail";
import { ReportList } from "./ReportList";
import { ReportsMap } from "./ReportsMap";

// From this window width the map stays beside an open report.
const THREE_PANE_WIDTH = 1240;

export function Reports() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [selectedId] = useSelectedId();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useApiPages(getReportListQuery(filters));
  const hasMapPane = !selectedId || width >= THREE_PANE_WIDTH;

  return (
    <ListDetailScreen
      title={t("reports.console.title")}
      detailTitle={t("reports.detail.title")}
      list={
        <ReportList
          query={query}
          filters={filters}
          onFiltersChange={setFilters}
        />
      }
      detail={
        <View style={styles.panes}>
          {Boolean(selectedId) && (
            <View style={hasMapPane ? styles.sideDetail : styles.fullDetail}>
              <ReportDetail
                key={selectedId}
                listedReport={query.data?.find(({ id }) => id === selectedId)}
                hasMap={!hasMapPane}
              />
            </View>
          )}
          {hasMapPane && <ReportsMap filters={filters} />}
        </View>
      }
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  fullDetail: { flex: 1 },
  sideDetail: {
    width: 520,
    borderRightColor: colors.hairline,
    borderRightWidth: 1,
  },
}));
