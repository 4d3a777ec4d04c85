import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, TOUCH_SIZE } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

function getButtonTone({ colors, tones }, { variant, tone, isDestructive }) {
  if (variant === "filled") return tones[isDestructive ? "assistance" : tone];
  if (variant === "text") {
    return {
      text: isDestructive ? colors.error : colors.link,
      border: "transparent",
    };
  }
  return {
    text: isDestructive ? colors.error : colors.text,
    background: colors.card,
    border: isDestructive ? colors.error : colors.outline,
  };
}

/**
 * @param {"filled"|"outlined"|"text"} [props.variant]
 * @param {string} [props.tone] a key of `theme.tones`, for a filled button
 * @param {boolean} [props.isCompact] a pill for toolbars and cards
 * @param {boolean} [props.isBusy] shows a spinner and ignores presses
 */
export function Button({
  label,
  icon,
  variant = "filled",
  tone = "primary",
  isDestructive,
  isCompact,
  isBusy,
  disabled,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const { text, background, border } = getButtonTone(useTheme(), {
    variant,
    tone,
    isDestructive,
  });
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === "text" && styles.text,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={text} />}
      <Text
        variant="strong"
        color={text}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 52,
    maxWidth: "100%",
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.action,
    outlineOffset: 4,
  },
  compact: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
  },
  text: { minHeight: TOUCH_SIZE, paddingHorizontal: 8 },
  label: { flexShrink: 1, textAlign: "center" },
});
