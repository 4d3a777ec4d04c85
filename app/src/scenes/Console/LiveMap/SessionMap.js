import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "~/components/Badge";
import { Chip } from "~/components/Chip";
import { Row } from "~/components/Row";
import { Map } from "~/containers/Map/Map";
import { toTrackLines } from "~/geography/toTrackLines";
import { useSessionMarkers } from "./useSessionMarkers";

/** Fits the matching travellers, the selected one's track, or the marker being followed. */
export function SessionMap({
  filter,
  selectedSession,
  track,
  isCurrent,
  onSelect,
}) {
  const { t } = useTranslation();
  const [followedId, setFollowedId] = useState(null);
  // Counted so that the map fits when following starts, but not when it ends.
  const [followStartCount, setFollowStartCount] = useState(0);
  const markers = useSessionMarkers(
    filter.matchingSessions,
    selectedSession,
    isCurrent,
  );
  const lines = useMemo(() => toTrackLines(track ?? []), [track]);

  const { id: selectedId, lastFix } = selectedSession ?? {};
  const isFollowing = followedId === selectedId;
  const fittedTrack = isFollowing ? [] : (track ?? []);
  const fitInputs = selectedSession
    ? [selectedId, track?.length > 0, followStartCount]
    : [filter.category, filter.searchText];

  const stopFollowing = () => setFollowedId(null);
  function startFollowing() {
    setFollowedId(selectedId);
    setFollowStartCount(followStartCount + 1);
  }

  return (
    <Map
      isClustered
      label={t("liveMap.title")}
      markers={markers}
      lines={lines}
      selectedMarkerId={selectedId}
      fitPositions={lastFix && [lastFix, ...fittedTrack]}
      fitKey={fitInputs.join()}
      followPosition={isFollowing ? lastFix : null}
      style={styles.map}
      onMarkerPress={onSelect}
      onDrag={stopFollowing}
    >
      {lastFix && (
        <Row style={styles.overlay}>
          <Chip
            icon="crosshairs-gps"
            label={t("liveMap.follow")}
            isSelected={isFollowing}
            onPress={isFollowing ? stopFollowing : startFollowing}
          />
          {lines.some((line) => line.isDashed) && (
            <Badge icon="dots-horizontal" label={t("liveMap.unknownRoute")} />
          )}
        </Row>
      )}
    </Map>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  overlay: {
    position: "absolute",
    top: 10,
    left: 10,
    right: 10,
    pointerEvents: "box-none",
  },
});
