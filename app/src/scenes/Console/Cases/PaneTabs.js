import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "~/components/Text";
import { Touchable } from "~/components/Touchable";
import { useRovingFocus } from "~/components/useRovingFocus";
import { defineStyles } from "~/theme/defineStyles";
import { MAX_BAR_FONT_SCALE, TOUCH_SIZE } from "~/theme/metrics";

const PANES = ["messages", "details"];

/** Switches between a case's messages and details where only one fits. */
export function PaneTabs({ value, unreadCount, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getTabProps = useRovingFocus({
    values: PANES,
    selectedValue: value,
    onSelect: onChange,
  });

  function getLabel(pane) {
    const label = t(`assistance.desk.${pane}`);
    return pane === "messages" && unreadCount > 0
      ? t("common.tabWithCount", { label, count: unreadCount })
      : label;
  }

  return (
    <View
      role="tablist"
      aria-label={t("assistance.desk.view")}
      style={styles.list}
    >
      {PANES.map((pane, index) => (
        <Touchable
          key={pane}
          role="tab"
          aria-selected={pane === value}
          style={[styles.tab, pane === value && styles.selected]}
          {...getTabProps(index)}
        >
          <Text
            variant="strong"
            color={pane === value ? "link" : "muted"}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {getLabel(pane)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  list: { flexDirection: "row" },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_SIZE,
    borderBottomColor: "transparent",
    borderBottomWidth: 3,
    outlineOffset: -4,
  },
  selected: { borderBottomColor: colors.link },
}));
