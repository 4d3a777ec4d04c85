import { useState } from "react";
import { TextInput as NativeTextInput, View } from "react-native";
import { defineStyles } from "~/theme/defineStyles";
import { FONTS, RADIUS, TOUCH_SIZE } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { Icon } from "./Icon";

/**
 * An outlined text box. Other props go to React Native's TextInput.
 * @param {string} props.label the accessible name; TextField also shows it
 * @param {import("react").ReactNode} [props.trailing] such as an IconButton
 */
export function TextInput({
  label,
  icon,
  trailing,
  isInvalid,
  multiline,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} color="muted" />
        </View>
      )}
      <NativeTextInput
        aria-label={label}
        aria-invalid={isInvalid}
        multiline={multiline}
        placeholderTextColor={colors.muted}
        style={[styles.input, multiline && styles.multiline, inputStyle]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  focused: {
    borderColor: colors.link,
    outlineColor: colors.link,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  icon: { marginLeft: 12, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 12,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    textAlignVertical: "top",
    // A phone's multiline input grows by itself; this makes a browser's do so.
    fieldSizing: "content",
  },
}));
