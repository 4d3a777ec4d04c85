import { useEffect, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";

/**
 * The pane of a list's selected record. In a browser, selecting a record moves the
 * keyboard focus here, past the remaining rows, and Escape calls `onClose`.
 */
export function DetailPane({ recordId, label, onClose, children }) {
  const focusTargetRef = useRef(null);
  useEffect(() => {
    if (recordId) focusTargetRef.current?.focus();
  }, [recordId]);

  function handleKeyDown({ key, target, currentTarget }) {
    // A dialog's events bubble here too, through its portal.
    if (key === "Escape" && currentTarget.contains(target)) onClose();
  }

  return (
    <View style={styles.pane} onKeyDown={handleKeyDown}>
      {Platform.OS === "web" && (
        <View
          ref={focusTargetRef}
          role="group"
          aria-label={label}
          tabIndex={-1}
          style={styles.focusTarget}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  focusTarget: { outlineStyle: "none" },
});
