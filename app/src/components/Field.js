import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  useAnnouncement(error && [label, error].filter(Boolean).join(", "));
  return (
    <View style={[styles.field, style]}>
      {label && <Text variant="strong">{label}</Text>}
      {children}
      {error && (
        <Text variant="caption" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
