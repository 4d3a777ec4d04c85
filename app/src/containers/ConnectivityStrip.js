import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { useConnection } from "~/hooks/useConnection";
import { useUser } from "~/hooks/useUser";
import { defineStyles } from "~/theme/defineStyles";
import { TOUCH_SIZE } from "~/theme/metrics";
import { useTheme } from "~/theme/useTheme";

/** Shows under the header while the server cannot be reached. */
export function ConnectivityStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme().tones.warning.text;
  const user = useUser();
  const { isOnline } = useConnection();
  if (!user || isOnline) return null;

  const messageKey = user.role === "traveller" ? "offline" : "consoleOffline";
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-off-outline" size={20} color={color} />
      <Text color={color} style={styles.message}>
        {t(`common.connection.${messageKey}`)}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 16,
    backgroundColor: tones.warning.background,
    borderBottomColor: tones.warning.border,
    borderBottomWidth: 1,
  },
  message: { flex: 1, fontSize: 14 },
}));
