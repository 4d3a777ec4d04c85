import { FONTS, RADIUS, TOUCH_SIZE } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";

/** @param {import("../interface").DateInputProps} props */
export function DateInput({ label, value, onChange, isInvalid }) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="date"
      max="2999-12-31"
      aria-label={label}
      aria-invalid={isInvalid}
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: TOUCH_SIZE,
        padding: "0 12px",
        border: `1px solid ${isInvalid ? colors.error : colors.outline}`,
        borderRadius: RADIUS.card,
        background: colors.card,
        color: colors.text,
        colorScheme: isDark ? "dark" : "light",
        font: `16px ${FONTS.regular}`,
      }}
    />
  );
}
