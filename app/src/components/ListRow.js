import { View } from "react-native";
import { defineStyles } from "~/theme/defineStyles";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A row of a Card or a list.
 * @param {string} [props.icon] or `leading`, for an Avatar or an IconTile
 * @param {import("react").ReactNode} [props.trailing] a chevron by default when
 *   pressable. A pressable row must not hold another control.
 * @param {number} [props.maxLines] truncates the title and the subtitle
 * @param {import("react").ReactNode} [props.children] shown under the subtitle
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  maxLines,
  isSelected,
  onPress,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && trailing === undefined;
  return (
    <Container
      aria-current={isSelected || undefined}
      style={[styles.row, isSelected && styles.selected, style]}
      onPress={onPress}
      {...props}
    >
      {icon ? <Icon name={icon} color="link" /> : leading}
      <View style={styles.labels}>
        <Text variant="strong" numberOfLines={maxLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={maxLines}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {hasChevron ? <Icon name="chevron-right" color="muted" /> : trailing}
    </Container>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
  selected: {
    backgroundColor: colors.selected,
    boxShadow: `inset 3px 0 0 ${colors.link}`,
  },
  labels: { flex: 1 },
}));
