import { useEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { TOUCH_SIZE } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/**
 * @param {string} props.label the accessible name, and a browser's tooltip
 * @param {string} [props.tone] fills the circle with a key of `theme.tones`
 */
export function IconButton({
  icon,
  label,
  color = "muted",
  tone,
  style,
  ...props
}) {
  const fill = useTheme().tones[tone];
  const ref = useRef(null);
  useEffect(() => {
    // react-native-web does not forward a `title` prop.
    if (Platform.OS === "web") ref.current.title = label;
  }, [label]);

  return (
    <Touchable
      ref={ref}
      aria-label={label}
      style={[styles.button, { backgroundColor: fill?.background }, style]}
      {...props}
    >
      <Icon name={icon} color={fill?.text ?? color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
