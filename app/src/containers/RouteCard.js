import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { Spinner } from "~/components/Spinner";
import { toTrackLines } from "~/geography/toTrackLines";
import { Map } from "./Map/Map";

/**
 * A traveller's own route. Other props go to Map.
 * @param {object[]} [props.track] undefined while loading
 */
export function RouteCard({ track, emptyTitle, ...props }) {
  const { t } = useTranslation();
  const lines = useMemo(() => toTrackLines(track ?? []), [track]);
  return (
    <Card style={styles.card}>
      {!track && <Spinner />}
      {track?.length === 0 && (
        <EmptyState icon="crosshairs-question" title={emptyTitle} />
      )}
      {track?.length > 0 && (
        <Map
          label={t("tracking.session.route")}
          lines={lines}
          style={styles.map}
          {...props}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 220 },
  map: { flex: 1 },
});
