import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOutboxFormat } from "~/i18n/useOutboxFormat";
import { RejectedItemActions } from "../RejectedItemActions";
import { BubbleLabel } from "./Bubble";

export function MessageRejection({ outboxItem }) {
  const { t } = useTranslation();
  const { formatRejection } = useOutboxFormat();
  return (
    <>
      <BubbleLabel icon="alert-circle" color="error">
        {t("assistance.delivery.rejected", {
          reason: formatRejection(outboxItem),
        })}
      </BubbleLabel>
      <RejectedItemActions item={outboxItem} style={styles.actions} />
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginVertical: 4 } });
