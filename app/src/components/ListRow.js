import { View } from "react-native";
import { defineStyles } from "~/theme/defineStyles";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

/**
 * A row of a Card or a list.
 * @param {string} [props.icon] or `leading`, for an Avatar or an IconTile
 * @param {import("react").ReactNode} [props.trailing] a chevron by default when
 *   pressable. A pressable row must not hold another control.
 * @param {import("react").ReactNode} [props.badges] stacked before `trailing`, or under
 *   the text when it is large
 * @param {number} [props.maxLines] truncates the title and the subtitle; doubled for large text
 * @param {import("react").ReactNode} [props.children] shown under the subtitle
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  badges,
  maxLines,
  isSelected,
  onPress,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText && maxLines ? 2 * maxLines : maxLines;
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
        <Text variant="strong" numberOfLines={lineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
        {children}
        {badges && isLargeText && <Row style={styles.badgeRow}>{badges}</Row>}
      </View>
      {badges && !isLargeText && (
        <View style={styles.badgeColumn}>{badges}</View>
      )}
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
  badgeColumn: { alignItems: "flex-end", gap: 4, maxWidth: "45%" },
  badgeRow: { marginTop: 4 },
}));
