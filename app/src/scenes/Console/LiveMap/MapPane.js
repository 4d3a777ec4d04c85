import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Notice } from "~/components/Notice";
import { toTrackLines } from "~/geography/toTrackLines";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useSelectedId } from "~/hooks/useSelectedId";
import { useWatchedSessions } from "~/hooks/useWatchedSessions";
import { getTrackQuery } from "~/stores/createWatchedSessions";
import { getSessionStatus } from "./getSessionStatus";
import { SessionDetails } from "./SessionDetails";
import { SessionMap } from "./SessionMap";

/** The map, with the selected traveller's details under it so that they hide no track. */
export function MapPane({ filter, selectedSession }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useSelectedId();
  const { sessions, isCurrent } = useWatchedSessions();
  const trackQuery = useApiQuery({
    ...getTrackQuery(selectedSession?.id),
    enabled: Boolean(selectedSession),
  });
  const track = trackQuery.data?.items;
  const lines = useMemo(() => toTrackLines(track ?? []), [track]);
  const clearSelection = () => setSelectedId(undefined);
  const hasSelectionEnded = Boolean(sessions && selectedId && !selectedSession);

  return (
    <View style={styles.pane}>
      <SessionMap
        filter={filter}
        selectedSession={selectedSession}
        track={track}
        lines={lines}
        isCurrent={isCurrent}
        onSelect={setSelectedId}
      />
      {selectedSession && (
        <SessionDetails
          session={selectedSession}
          status={getSessionStatus(selectedSession, isCurrent)}
          trackQuery={trackQuery}
          hasTrackGap={lines.some((line) => line.isDashed)}
          onClose={clearSelection}
        />
      )}
      {hasSelectionEnded && (
        <View style={styles.notice}>
          <Notice
            tone="info"
            message={t("liveMap.ended")}
            action={{ label: t("liveMap.showAll"), onPress: clearSelection }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 2 },
  notice: { padding: 16 },
});
