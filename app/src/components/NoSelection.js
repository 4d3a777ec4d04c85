import { StyleSheet, View } from "react-native";
import { EmptyState } from "./EmptyState";
import { Icon } from "./Icon";

/**
 * Fills the detail pane while no record is selected. Other props go to EmptyState.
 * @param {boolean} props.hasRecords when false it shows only `icon`, since the list says why it is empty
 */
export function NoSelection({ icon, hasRecords, ...props }) {
  if (hasRecords) return <EmptyState icon={icon} {...props} />;
  return (
    <View style={styles.watermark}>
      <Icon name={icon} size={120} color="hairline" />
    </View>
  );
}

const styles = StyleSheet.create({
  watermark: { flex: 1, alignItems: "center", justifyContent: "center" },
});
