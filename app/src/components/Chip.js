import { Button } from "./Button";

/** A pill that is on or off. For one choice among several, use ChipGroup. */
export function Chip({ isSelected, role = "checkbox", ...props }) {
  return (
    <Button
      isCompact
      role={role}
      aria-checked={isSelected}
      variant={isSelected ? "filled" : "outlined"}
      {...props}
    />
  );
}
