import { CONSOLE_ROLES } from "@portolan/rules/accounts.js";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Badge } from "~/components/Badge";
import { Icon } from "~/components/Icon";
import { IconButton } from "~/components/IconButton";
import { Logo } from "~/components/Logo";
import { Text } from "~/components/Text";
import { useConnection } from "~/hooks/useConnection";
import { useIsWide } from "~/hooks/useIsWide";
import { useUser } from "~/hooks/useUser";
import { defineStyles } from "~/theme/defineStyles";
import { MAX_BAR_FONT_SCALE } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";
import { TabList } from "./TabList";
import { TabsContext } from "./TabsContext";

// Below this width, a long title and the badge push Settings off the screen.
const MIN_BADGE_WINDOW_WIDTH = 360;

const BADGE_BY_SOCKET_STATUS = {
  open: { tone: "success", icon: "access-point" },
  idle: { tone: "neutral", icon: "access-point" },
  failed: { tone: "warning", icon: "access-point-off" },
};

function SocketBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const { socketStatus } = useConnection();
  const { width, fontScale } = useWindowDimensions();
  const isIconOnly = width / fontScale < MIN_BADGE_WINDOW_WIDTH;
  const { tone, icon } = BADGE_BY_SOCKET_STATUS[socketStatus];
  const label = t(`common.connection.${socketStatus}`);
  return (
    <View role="status" testID="socket-status" style={styles.socketBadge}>
      {isIconOnly ? (
        <View accessible role="img" aria-label={label}>
          <Icon name={icon} color={tones.header.text} />
        </View>
      ) : (
        <Badge label={label} tone={tone} icon={icon} />
      )}
    </View>
  );
}

/** The blue bar. A tab shows the logo and Settings; any other screen shows Back. */
export function Header({ title, actions, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const tabRoutes = useContext(TabsContext);
  const hasTabs = useIsWide() && tabRoutes !== null;
  const isTopLevel = tabRoutes !== null && !onBack;

  return (
    <View role="banner" style={[styles.header, { paddingTop: insets.top }]}>
      {isTopLevel ? (
        <View style={styles.logo}>
          <Logo size={28} />
        </View>
      ) : (
        <IconButton
          icon="arrow-left"
          tone="header"
          label={t("common.back")}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Text
        variant="heading"
        role="heading"
        color={tones.header.text}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.title, hasTabs ? styles.brand : styles.flexible]}
      >
        {hasTabs ? t("common.appName") : title}
      </Text>
      {hasTabs && (
        <TabList
          isInHeader
          routes={tabRoutes}
          activeName={route.name}
          navigation={navigation}
          style={styles.tabs}
        />
      )}
      {actions}
      {isTopLevel && CONSOLE_ROLES.includes(user?.role) && <SocketBadge />}
      {isTopLevel && (
        <IconButton
          icon="cog-outline"
          tone="header"
          label={t("common.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 4,
    backgroundColor: tones.header.background,
  },
  logo: { padding: 10 },
  title: { paddingVertical: 16, paddingHorizontal: 4 },
  flexible: { flex: 1, minWidth: 0 },
  brand: { marginRight: 32 },
  tabs: { flex: 1, alignSelf: "stretch" },
  socketBadge: { marginHorizontal: 4 },
}));
