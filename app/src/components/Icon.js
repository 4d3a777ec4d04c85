import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useTheme } from "~/theme/useTheme";

/** A decorative Material Community icon. `color` is as in Text. */
export function Icon({ name, size = 24, color = "text" }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      // Nothing moves when the icon font arrives.
      style={{ width: size }}
    />
  );
}
