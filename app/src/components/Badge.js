import { StyleSheet, View } from "react-native";
import { RADIUS } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A status or count in a pill. Put it in a Row to keep it from stretching. */
export function Badge({ label, icon, tone = "neutral", style }) {
  const { text, background, border } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={15} color={text} />}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
