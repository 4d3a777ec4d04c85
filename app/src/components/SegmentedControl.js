import { View } from "react-native";
import { defineStyles } from "~/theme/defineStyles";
import { MAX_BAR_FONT_SCALE, RADIUS, TOUCH_SIZE } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";
import { useRovingFocus } from "./useRovingFocus";

/** One choice among two or three short options. Props are those of ChipGroup. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const selectedColor = useTheme().tones.primary.text;
  const isLargeText = useIsLargeText();
  const getOptionProps = useRovingFocus({
    values: options.map((option) => option.value),
    selectedValue: value,
    onSelect: onChange,
  });
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[
              styles.segment,
              index > 0 && styles.divided,
              isSelected && styles.selected,
            ]}
            {...getOptionProps(index)}
          >
            {isSelected && !isLargeText && (
              <Icon name="check" size={16} color={selectedColor} />
            )}
            <Text
              variant="strong"
              color={isSelected ? selectedColor : "text"}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  group: {
    flexDirection: "row",
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  segment: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    minHeight: TOUCH_SIZE,
    padding: 4,
    backgroundColor: colors.card,
    outlineOffset: -4,
  },
  divided: { borderLeftColor: colors.outline, borderLeftWidth: 1 },
  selected: { backgroundColor: tones.primary.background },
  label: { flexShrink: 1, textAlign: "center" },
}));
