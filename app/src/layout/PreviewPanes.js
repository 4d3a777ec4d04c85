import { StyleSheet, View } from "react-native";
import { useIsWide } from "~/hooks/useIsWide";
import { COLUMN_WIDTH } from "~/theme/metrics";
import { ScrollColumn } from "./Column";

/** A scrolling column, with `preview` beside it on a wide window and at its end on a phone. */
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
