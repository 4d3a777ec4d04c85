import { Text as NativeText, StyleSheet } from "react-native";
import { FONTS } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";

// These start large, so at 200% a single word would not fit a phone's width.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.5, title: 1.5 };

/**
 * @param {"display"|"title"|"heading"|"section"|"strong"|"body"|"label"|"caption"} [props.variant]
 * @param {string} [props.color] a key of `theme.colors`, or a tone's text colour
 */
export function Text({ variant = "body", color, style, ...props }) {
  const { colors } = useTheme();
  const colorName = color ?? (variant === "caption" ? "muted" : "text");
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[
        styles[variant],
        { color: colors[colorName] ?? colorName },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: FONTS.bold, fontSize: 23, lineHeight: 30 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
});
