import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "~/components/Badge";
import {
  formatReportTitle,
  getReportAppearance,
} from "~/components/ReportBadges";
import { Map } from "~/containers/Map/Map";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useSelectedId } from "~/hooks/useSelectedId";
import { getReportMarkersQuery } from "~/stores/reports/reportQueries";

// Wide enough to show other reports in the region of the selected one.
const REGION_ZOOM = 8;

export function ReportsMap({ filters }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useSelectedId();
  const { data, error } = useApiQuery(getReportMarkersQuery(filters));

  const markers = useMemo(
    () =>
      (data?.items ?? []).map((report) => ({
        ...report,
        ...getReportAppearance(report),
        name: formatReportTitle(t, report),
      })),
    [data, t],
  );
  const selectedMarker = markers.find(({ id }) => id === selectedId);

  return (
    <Map
      isClustered
      label={t("reports.console.map")}
      markers={markers}
      selectedMarkerId={selectedId}
      fitPositions={selectedMarker && [selectedMarker]}
      fitKey={selectedMarker?.id ?? filters}
      maxFitZoom={REGION_ZOOM}
      style={styles.map}
      onMarkerPress={setSelectedId}
    >
      {data?.isTruncated && (
        <Badge
          label={t("reports.console.mapTruncated", { count: markers.length })}
          style={styles.badge}
        />
      )}
      {error && !data && (
        <Badge
          tone="error"
          label={t("common.loadFailed")}
          style={styles.badge}
        />
      )}
    </Map>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  badge: { position: "absolute", top: 12, left: 12 },
});
