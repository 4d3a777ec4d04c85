import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "~/components/IconButton";
import { Map } from "~/containers/Map/Map";
import { defineStyles } from "~/theme/defineStyles";
import { RADIUS } from "~/theme/metrics";
import { useSessionMarkers } from "./useSessionMarkers";

/** Fits the matching travellers, the selected one's track, or the marker being followed. */
export function SessionMap({
  filter,
  selectedSession,
  track,
  lines,
  isCurrent,
  onSelect,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [followedId, setFollowedId] = useState(null);
  // Counted so that the map fits when following starts, but not when it ends.
  const [followStartCount, setFollowStartCount] = useState(0);
  const markers = useSessionMarkers(
    filter.matchingSessions,
    selectedSession,
    isCurrent,
  );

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
        <IconButton
          role="checkbox"
          aria-checked={isFollowing}
          icon="crosshairs-gps"
          color="text"
          label={t("liveMap.follow")}
          tone={isFollowing ? "primary" : undefined}
          style={[styles.follow, !isFollowing && styles.unchecked]}
          onPress={isFollowing ? stopFollowing : startFollowing}
        />
      )}
    </Map>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  map: { flex: 1 },
  // Above the zoom buttons, where the map fits no track.
  follow: {
    position: "absolute",
    top: 10,
    right: 11,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  unchecked: { backgroundColor: colors.card },
}));
