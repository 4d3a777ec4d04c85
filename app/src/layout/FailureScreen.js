import { formatPhone } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "~/components/ActionButton";
import { EmptyState } from "~/components/EmptyState";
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
    <SafeAreaView style={styles.screen}>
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

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
