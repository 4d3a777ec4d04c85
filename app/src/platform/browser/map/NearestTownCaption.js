import { StyleSheet } from "react-native";
import { Badge } from "~/components/Badge";
import { describePosition } from "~/geography/describePosition";
import { useVicinityFormatter } from "~/hooks/useVicinityFormatter";

/** Says where a view is when it holds no town to name. */
export function NearestTownCaption({ position }) {
  const formatVicinity = useVicinityFormatter();
  return (
    <Badge
      icon="compass-outline"
      label={formatVicinity(describePosition(position))}
      style={styles.caption}
    />
  );
}

const styles = StyleSheet.create({
  caption: { position: "absolute", top: 10, left: 10, pointerEvents: "none" },
});
