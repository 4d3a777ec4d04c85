import { StyleSheet } from "react-native";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { useIsLargeText } from "./useIsLargeText";

/** The bottom padding that lets a list's last row scroll clear of a FloatingButton. */
export const FLOATING_BUTTON_INSET = 72;

/** A list's main action, over its bottom corner. With large text, only its icon shows. */
export function FloatingButton({ icon, label, onPress }) {
  const Control = useIsLargeText() ? IconButton : Button;
  return (
    <Control
      tone="primary"
      icon={icon}
      label={label}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: 16, bottom: 16 },
});
