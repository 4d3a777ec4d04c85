import { ScrollView, StyleSheet, View } from "react-native";
import { COLUMN_WIDTH } from "~/theme/metrics";

/** Centres its children in a column of readable width. */
export function Column({ style, ...props }) {
  return <View style={[styles.column, style]} {...props} />;
}

/** A scrolling Column with the page's margins and gaps. */
export function ScrollColumn({ children, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
      {...props}
    >
      <Column style={styles.page}>{children}</Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  scrollContent: { flexGrow: 1 },
  page: { flexGrow: 1, gap: 12, padding: 16 },
});
