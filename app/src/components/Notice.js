import { StyleSheet, View } from "react-native";
import { RADIUS } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const ICON_BY_TONE = {
  warning: "alert-outline",
  error: "alert-circle-outline",
  info: "information-outline",
  neutral: "information-outline",
  success: "check-circle-outline",
};

/**
 * A bordered message in the page.
 * @param {keyof ICON_BY_TONE} [props.tone]
 * @param {{label: string, onPress: () => void}} [props.action]
 */
export function Notice({
  title,
  message,
  icon,
  tone = "warning",
  action,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const { text, background, border } = useTheme().tones[tone];
  useAnnouncement(tone === "error" && message);
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
      {...props}
    >
      <Icon name={icon ?? ICON_BY_TONE[tone]} size={22} color={text} />
      <View style={styles.content}>
        {title && (
          <Text variant="strong" color={text}>
            {title}
          </Text>
        )}
        <Text
          color={text}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Button
            isCompact
            variant="outlined"
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: 12,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 21 },
  action: { alignSelf: "flex-start", marginTop: 8 },
});
