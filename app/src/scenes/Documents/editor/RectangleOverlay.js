import { StyleSheet, View } from "react-native";
import { defineStyles } from "~/theme/defineStyles";

/** Outlines a CropRectangle over an area of `size`, and dims the rest. */
export function RectangleOverlay({ rectangle, size }) {
  const styles = useStyles();
  const { left, top, right, bottom } = rectangle;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.mask, { height: top * size.height }]} />
      <View style={styles.middleRow}>
        <View style={[styles.mask, { width: left * size.width }]} />
        <View style={styles.outline} />
        <View style={[styles.mask, { width: (1 - right) * size.width }]} />
      </View>
      <View style={[styles.mask, { height: (1 - bottom) * size.height }]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  overlay: { pointerEvents: "none" },
  mask: { backgroundColor: colors.backdrop },
  middleRow: { flex: 1, flexDirection: "row" },
  outline: { flex: 1, borderColor: tones.stage.text, borderWidth: 2 },
}));
