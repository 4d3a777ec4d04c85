import { StyleSheet, View } from "react-native";
import { useIsWide } from "~/hooks/useIsWide";
import { COLUMN_WIDTH } from "~/theme/metrics";
import { ScrollColumn } from "./Column";

/** An editor's fields, with `preview` beside them on a wide window and under them on a phone. */
export function PreviewPanes({ preview, children }) {
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      <ScrollColumn style={styles.pane}>
        {children}
        {!isWide && preview}
      </ScrollColumn>
      {isWide && (
        <ScrollColumn tabIndex={0} style={styles.pane}>
          {preview}
        </ScrollColumn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", justifyContent: "center" },
  pane: { flex: 1, maxWidth: COLUMN_WIDTH },
});
