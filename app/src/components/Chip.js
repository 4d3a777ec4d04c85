import { StyleSheet } from "react-native";
import { Button } from "./Button";

/** A pill that is on or off. For one choice among several, use ChipGroup. */
export function Chip({ isSelected, role = "checkbox", style, ...props }) {
  return (
    <Button
      isCompact
      role={role}
      aria-checked={isSelected}
      variant={isSelected ? "filled" : "outlined"}
      style={[styles.chip, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chip: { gap: 4, minWidth: 56, paddingHorizontal: 12 },
});
