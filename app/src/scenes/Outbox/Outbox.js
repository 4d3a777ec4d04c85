import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { EmptyState } from "~/components/EmptyState";
import { PagedList } from "~/components/PagedList";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { useOutboxItems } from "~/hooks/useOutboxItems";
import { useSendNow } from "~/hooks/useSendNow";
import { Screen } from "~/layout/Screen";
import { OutboxItemCard } from "./OutboxItemCard";

export function Outbox() {
  const { t } = useTranslation();
  const sendNow = useSendNow();
  const items = useOutboxItems();
  const rejectedItems = items.filter((item) => item.status === "rejected");
  const queuedItems = items.filter((item) => item.status === "queued");

  const renderRow = (item) => (
    <View style={styles.item}>
      {(item === rejectedItems[0] || item === queuedItems[0]) && (
        <SectionTitle title={t(`outbox.sections.${item.status}`)} />
      )}
      {item === queuedItems[0] && (
        <Text variant="caption">{t("outbox.explanation")}</Text>
      )}
      <OutboxItemCard item={item} queuedItems={queuedItems} />
    </View>
  );

  return (
    <Screen
      layout="column"
      title={t("outbox.title")}
      footer={
        queuedItems.length > 0 && (
          <Button
            icon="send"
            label={t("outbox.sendAllNow")}
            isBusy={sendNow.isBusy}
            onPress={sendNow.run}
          />
        )
      }
    >
      <PagedList
        query={{ data: [...rejectedItems, ...queuedItems] }}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="check-all"
            title={t("outbox.empty.title")}
            message={t("outbox.empty.message")}
          />
        }
        hasDividers={false}
        isScrollAnchored={false}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 16 },
  item: { gap: 8, paddingBottom: 12 },
});
