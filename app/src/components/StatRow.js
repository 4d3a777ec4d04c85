import { View } from "react-native";
import { defineStyles } from "~/theme/defineStyles";
import { MAX_BAR_FONT_SCALE } from "~/theme/metrics";
import { Text } from "./Text";

/** @param {{label: string, value: string, color?: string}[]} props.stats shown side by side */
export function StatRow({ stats }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <Text
            variant="heading"
            color={color}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.value}
          >
            {value}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: "row", paddingVertical: 12 },
  stat: { flex: 1, paddingHorizontal: 4 },
  divided: { borderLeftColor: colors.hairline, borderLeftWidth: 1 },
  value: { fontSize: 16, textAlign: "center" },
  label: { textAlign: "center" },
}));
