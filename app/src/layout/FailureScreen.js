import { formatPhone } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "~/components/ActionButton";
import { EmptyState } from "~/components/EmptyState";
import { Logo } from "~/components/Logo";
import { Text } from "~/components/Text";
import { useAssistancePhone } from "~/hooks/useAssistancePhone";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { defineStyles } from "~/theme/defineStyles";
import { ScrollColumn } from "./Column";
import { MessageBar } from "./MessageBar";

/** Replaces the whole app when it cannot run. It needs no navigator or database, and still offers Call. */
export function FailureScreen({ icon, title, message, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const assistancePhone = useAssistancePhone();
  const { dialNumber } = useDeviceActions();
  return (
    <SafeAreaView edges={["bottom"]} style={styles.screen}>
      <SafeAreaView
        edges={["top", "left", "right"]}
        role="banner"
        style={styles.header}
      >
        <Logo size={28} />
        <Text variant="heading" role="heading" style={styles.brand}>
          {t("common.appName")}
        </Text>
      </SafeAreaView>
      <ScrollColumn role="main">
        <EmptyState
          icon={icon}
          title={title}
          message={message}
          action={{ label: t("common.retry"), onPress: () => onRetry() }}
        />
        {assistancePhone && (
          <ActionButton
            tone="assistance"
            icon="phone"
            title={t("common.failure.callAssistance")}
            subtitle={formatPhone(assistancePhone)}
            onPress={() => dialNumber(assistancePhone)}
          />
        )}
      </ScrollColumn>
      <MessageBar />
    </SafeAreaView>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    padding: 14,
    backgroundColor: tones.header.background,
  },
  brand: { color: tones.header.text },
}));
