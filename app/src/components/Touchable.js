import { Pressable } from "react-native";
import { defineStyles } from "~/theme/defineStyles";

const SELECTABLE_ROLES = ["checkbox", "radio", "tab"];

/** The base of every control: a Pressable with a role and visible feedback. */
export function Touchable({ style, disabled, onKeyDown, ...props }) {
  const styles = useStyles();
  const isSelectable = !disabled && SELECTABLE_ROLES.includes(props.role);

  function handleKeyDown(event) {
    onKeyDown?.(event);
    // react-native-web activates these roles on Enter only; ARIA also requires Space.
    if (event.key !== " " || !isSelectable) return;
    event.preventDefault();
    if (!event.repeat) props.onPress(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed, hovered }) => [
        styles.focusRing,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      onKeyDown={handleKeyDown}
      {...props}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  focusRing: { outlineColor: colors.link },
  hovered: { filter: "brightness(0.96)" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.55 },
}));
