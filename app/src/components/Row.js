import { StyleSheet, View } from "react-native";

/** Lays out chips, badges or buttons side by side, wrapping when they do not fit. */
export function Row({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
});
