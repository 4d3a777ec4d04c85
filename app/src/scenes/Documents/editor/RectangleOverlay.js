import { StyleSheet, View } from "react-native";
import { defineStyles } from "~/theme/defineStyles";

/** Outlines a CropRectangle over an area of `size`, and dims the rest. */
export function RectangleOverlay({ rectangle, size }) {
  const styles = useStyles();
  const borderWidths = {
    borderLeftWidth: rectangle.left * size.width,
    borderTopWidth: rectangle.top * size.height,
    borderRightWidth: (1 - rectangle.right) * size.width,
    borderBottomWidth: (1 - rectangle.bottom) * size.height,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.mask, borderWidths]}>
      <View style={styles.outline} />
    </View>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  mask: { borderColor: colors.backdrop, pointerEvents: "none" },
  outline: { flex: 1, borderColor: tones.stage.text, borderWidth: 2 },
}));
