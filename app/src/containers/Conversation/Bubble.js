import { StyleSheet, View } from "react-native";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { RADIUS } from "~/theme/metrics";

/** @param {{background: string, border: string}} props.tone */
export function Bubble({ tone, isOwnSide, children }) {
  return (
    <View style={[styles.row, isOwnSide && styles.ownRow]}>
      <View
        style={[
          styles.bubble,
          isOwnSide ? styles.ownCorner : styles.otherCorner,
          { backgroundColor: tone.background, borderColor: tone.border },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

/** A line of small text in a Bubble, after an optional icon. */
export function BubbleLabel({
  icon,
  color,
  variant = "label",
  style,
  children,
}) {
  return (
    <View style={[styles.label, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant={variant} color={color} style={styles.labelText}>
        {children}
      </Text>
    </View>
  );
}

/** A Bubble's last line: its time and state. */
export function BubbleFooter(props) {
  return <BubbleLabel variant="caption" style={styles.footer} {...props} />;
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingHorizontal: 16, paddingBottom: 10 },
  ownRow: { alignItems: "flex-end" },
  bubble: {
    gap: 2,
    maxWidth: "86%",
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.action,
  },
  ownCorner: { borderBottomRightRadius: 4 },
  otherCorner: { borderBottomLeftRadius: 4 },
  label: { flexDirection: "row", alignItems: "center", gap: 4 },
  labelText: { flexShrink: 1 },
  footer: { justifyContent: "flex-end" },
});
