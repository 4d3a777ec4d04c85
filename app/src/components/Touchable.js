import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a Pressable with a role and visible feedback. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: "brightness(0.96)" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.55 },
});
