import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { EmptyState } from "~/components/EmptyState";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { useOutboxItems } from "~/hooks/useOutboxItems";
import { useSendNow } from "~/hooks/useSendNow";
import { Screen } from "~/layout/Screen";
import { OutboxItemCard } from "./OutboxItemCard";

const KEEP_TOP_VISIBLE = { disabled: true };

export function Outbox() {
  const { t } = useTranslation();
  const sendNow = useSendNow();
  const items = useOutboxItems();
  const rejectedItems = items.filter((item) => item.status === "rejected");
  const queuedItems = items.filter((item) => item.status === "queued");

  const renderItem = ({ item }) => (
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
      {items.length === 0 ? (
        <EmptyState
          icon="check-all"
          title={t("outbox.empty.title")}
          message={t("outbox.empty.message")}
        />
      ) : (
        <FlashList
          data={[...rejectedItems, ...queuedItems]}
          keyExtractor={(item) => item.id}
          renderItem={renderItem}
          maintainVisibleContentPosition={KEEP_TOP_VISIBLE}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 16 },
  item: { gap: 8, paddingBottom: 12 },
});
