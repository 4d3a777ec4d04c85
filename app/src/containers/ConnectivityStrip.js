import { SECOND_MS } from "@portolan/rules/durations.js";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StatusStrip } from "~/components/StatusStrip";
import { useConnection } from "~/hooks/useConnection";
import { useNow } from "~/hooks/useNow";
import { useOutboxItems } from "~/hooks/useOutboxItems";
import { useSendNow } from "~/hooks/useSendNow";
import { useUser } from "~/hooks/useUser";
import { useOutboxFormat } from "~/i18n/useOutboxFormat";

// An item that goes at its first try must not make the strip flash.
const NORMAL_SEND_DURATION_MS = 10 * SECOND_MS;

const isDelayed = ({ attempts, createdAt }, now) =>
  attempts > 0 || now - new Date(createdAt) > NORMAL_SEND_DURATION_MS;

function UnsentItemsStrip({ items, isOnline }) {
  const { t } = useTranslation();
  const { formatUnsentItems } = useOutboxFormat();
  const navigation = useNavigation();
  const sendNow = useSendNow();
  const now = useNow();

  const queuedItems = items.filter((item) => item.status === "queued");
  const rejectedItems = items.filter((item) => item.status === "rejected");
  const isWaiting = queuedItems.some(
    (item) => !isOnline || isDelayed(item, now),
  );
  const hasRejections = rejectedItems.length > 0;
  if (!isWaiting && !hasRejections) return null;

  const parts = [
    !isOnline && t("common.connection.offline"),
    formatUnsentItems(isWaiting ? queuedItems : [], rejectedItems),
  ];
  const connectionIcon = isOnline
    ? "cloud-upload-outline"
    : "cloud-off-outline";
  return (
    <StatusStrip
      tone={hasRejections ? "error" : "warning"}
      icon={hasRejections ? "alert-circle-outline" : connectionIcon}
      message={parts.filter(Boolean).join(" · ")}
      action={
        isWaiting && {
          label: t("outbox.sendNow"),
          isBusy: sendNow.isBusy,
          onPress: sendNow.run,
        }
      }
      onPress={() => navigation.navigate("Outbox")}
    />
  );
}

/** Shows under the header while the server cannot be reached, or something is unsent. */
export function ConnectivityStrip() {
  const { t } = useTranslation();
  const user = useUser();
  const { isOnline } = useConnection();
  const items = useOutboxItems();
  const isOutboxOpen = useRoute().name === "Outbox";

  if (items.length > 0 && !isOutboxOpen) {
    return <UnsentItemsStrip items={items} isOnline={isOnline} />;
  }
  if (!user || isOnline) return null;

  const messageKey = user.role === "traveller" ? "offline" : "consoleOffline";
  return (
    <StatusStrip
      icon="cloud-off-outline"
      message={t(`common.connection.${messageKey}`)}
    />
  );
}
