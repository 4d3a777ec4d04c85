import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A large coloured button for a screen's main actions.
 * @param {string} props.tone a key of `theme.tones`
 * @param {boolean} [props.isLocked] the feature is not in the user's plan
 * @param {import("react").ReactNode} [props.trailing] such as a Badge
 */
export function ActionButton({
  title,
  subtitle,
  icon,
  tone,
  isLocked,
  trailing,
  onPress,
  ...props
}) {
  const { t } = useTranslation();
  const { text, background } = useTheme().tones[isLocked ? "locked" : tone];
  const style = [styles.button, { backgroundColor: background }];
  const caption = isLocked ? t("common.notInPlan") : subtitle;
  const content = (
    <>
      <Icon name={isLocked ? "lock" : icon} size={30} color={text} />
      <View style={styles.labels}>
        <Text variant="heading" color={text}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color={text}>
            {caption}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  // Not a disabled Touchable, whose dimming would make the reason hard to read.
  return isLocked ? (
    <View accessible role="button" aria-disabled style={style} {...props}>
      {content}
    </View>
  ) : (
    <Touchable style={style} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    minHeight: 72,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: RADIUS.action,
  },
  labels: { flex: 1 },
});
