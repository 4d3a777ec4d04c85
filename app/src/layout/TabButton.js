import { useNavigationState, useRoute } from "@react-navigation/native";
import { useEffect, useImperativeHandle, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { Touchable } from "~/components/Touchable";
import { defineStyles } from "~/theme/defineStyles";
import { useTheme } from "~/theme/useTheme";

const MAX_BADGE_COUNT = 99;
const useNoBadge = () => 0;

/** Each scene has its own header, so the keyboard focus must follow a change of tab. */
function ActiveHeaderTab({ ref, ...props }) {
  const route = useRoute();
  const isSelectedByUser = useNavigationState(
    ({ history }) => history.length > 1 && history.at(-1).key === route.key,
  );
  const elementRef = useRef(null);
  useImperativeHandle(ref, () => elementRef.current);
  useEffect(() => {
    if (isSelectedByUser) elementRef.current.focus();
  }, [isSelectedByUser]);
  return <Touchable ref={elementRef} {...props} />;
}

/**
 * One tab, in the bottom bar or in a wide header. Other props go to Touchable.
 * @param {import("~/navigation/routes").Route["tab"]} props.tab
 */
export function TabButton({ tab, isActive, isInHeader, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const { useBadgeCount = useNoBadge } = tab;
  const count = useBadgeCount();
  const label = t(tab.labelKey);

  const badge = count > 0 && (
    <View style={[styles.badge, !isInHeader && styles.iconBadge]}>
      <Text
        variant="label"
        color={tones.assistance.text}
        allowFontScaling={false}
        style={styles.badgeText}
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
  const tabProps = {
    role: "tab",
    "aria-selected": isActive,
    "aria-label":
      count > 0 ? t("common.tabWithCount", { label, count }) : label,
    ...props,
  };

  if (isInHeader) {
    const HeaderTab = isActive ? ActiveHeaderTab : Touchable;
    return (
      <HeaderTab
        {...tabProps}
        style={[styles.headerTab, isActive && styles.activeHeaderTab]}
      >
        <Text variant={isActive ? "strong" : "body"} color={tones.header.text}>
          {label}
        </Text>
        {badge}
      </HeaderTab>
    );
  }

  const color = isActive ? "link" : "muted";
  return (
    <Touchable {...tabProps} style={styles.bottomTab}>
      <View>
        <Icon
          name={isActive ? tab.icon : `${tab.icon}-outline`}
          color={color}
        />
        {badge}
      </View>
      <Text
        variant={isActive ? "label" : "caption"}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.bottomLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  headerTab: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
    outlineOffset: -4,
  },
  activeHeaderTab: { borderBottomColor: tones.header.text },
  bottomTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    outlineOffset: -4,
  },
  bottomLabel: { fontSize: 12 },
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: 9,
    backgroundColor: tones.assistance.background,
  },
  iconBadge: { position: "absolute", top: -4, right: -12 },
  badgeText: { fontSize: 11, textAlign: "center" },
}));
