import { PLACE_TYPES } from "@portolan/rules/places.js";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { Touchable } from "~/components/Touchable";
import { APPEARANCE_BY_PLACE_TYPE } from "~/containers/Places/placeAppearance";
import { defineStyles } from "~/theme/defineStyles";
import { RADIUS, TOUCH_SIZE } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";

/** A chip per type, with the icon above the label so that all four fit one row. */
export function TypeFilter({ types, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedColor = useTheme().tones.primary.text;

  function renderChip(type) {
    const isSelected = types.includes(type);
    const color = isSelected ? selectedColor : "text";
    const otherTypes = types.filter((other) => other !== type);
    return (
      <Touchable
        key={type}
        role="checkbox"
        aria-checked={isSelected}
        style={[styles.chip, isSelected && styles.selected]}
        onPress={() => onChange(isSelected ? otherTypes : [...types, type])}
      >
        <Icon
          name={APPEARANCE_BY_PLACE_TYPE[type].icon}
          size={20}
          color={color}
        />
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {t(`places.types.${type}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      role="group"
      aria-label={t("places.filter")}
      contentContainerStyle={styles.group}
    >
      {PLACE_TYPES.map(renderChip)}
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  group: { flexGrow: 1, gap: 6 },
  chip: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 62,
    minHeight: TOUCH_SIZE,
    padding: 4,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    outlineOffset: -2,
  },
  selected: {
    backgroundColor: tones.primary.background,
    borderColor: tones.primary.border,
  },
  label: { fontSize: 12 },
}));
