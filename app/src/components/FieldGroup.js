import { StyleSheet, View } from "react-native";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/**
 * A titled card of form fields.
 * @param {(() => void)|null} [props.onRemove] adds a button named `removeLabel`
 */
export function FieldGroup({ title, removeLabel, onRemove, children }) {
  return (
    <Card isPadded role="group" aria-label={title}>
      <View style={styles.header}>
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          style={styles.title}
        >
          {title}
        </Text>
        {onRemove && (
          <IconButton
            icon="trash-can-outline"
            label={removeLabel}
            style={styles.remove}
            onPress={onRemove}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  remove: { margin: -12 },
});
