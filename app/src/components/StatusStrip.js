import { useIsFocused } from "@react-navigation/native";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { MAX_BAR_FONT_SCALE, TOUCH_SIZE } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

/**
 * A full-width line of status under the header.
 * @param {() => void} [props.onPress] makes the message a link to its details
 * @param {{label: string, isBusy: boolean, onPress: () => void}} [props.action]
 */
export function StatusStrip({
  icon,
  message,
  tone = "warning",
  onPress,
  action,
}) {
  const { text, background, border } = useTheme().tones[tone];
  const Content = onPress ? Touchable : View;
  // Covered screens have a strip too.
  useAnnouncement(useIsFocused() && message);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.strip,
        { backgroundColor: background, borderBottomColor: border },
      ]}
    >
      <Content style={styles.content} onPress={onPress}>
        <Icon name={icon} size={20} color={text} />
        <Text
          color={text}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
        {onPress && <Icon name="chevron-right" size={18} color={text} />}
      </Content>
      {action && (
        <Touchable
          aria-label={action.label}
          aria-busy={action.isBusy}
          style={styles.action}
          onPress={action.onPress}
        >
          {action.isBusy ? (
            <ActivityIndicator aria-hidden color={text} />
          ) : (
            <Text
              variant="strong"
              color={text}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {action.label}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", paddingRight: 8, borderBottomWidth: 1 },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_SIZE,
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 4,
    outlineOffset: -2,
  },
  message: { flexShrink: 1, marginLeft: 8, fontSize: 14, lineHeight: 19 },
  action: {
    justifyContent: "center",
    minWidth: TOUCH_SIZE,
    paddingHorizontal: 8,
    outlineOffset: -2,
  },
  label: { fontSize: 14 },
});
