import { defineStyles } from "~/theme/defineStyles";
import { RADIUS, TOUCH_SIZE } from "~/theme/metrics";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * Looks like a text box, and opens a picker.
 * @param {string|null} props.value the chosen value, as text
 */
export function SelectBox({
  label,
  value,
  placeholder,
  icon = "menu-down",
  isInvalid,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}, ${value || placeholder}`}
      style={[styles.box, isInvalid && styles.invalid]}
      {...props}
    >
      <Text color={value ? "text" : "muted"} style={styles.value}>
        {value || placeholder}
      </Text>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: TOUCH_SIZE,
    padding: 12,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1, fontSize: 16 },
}));
