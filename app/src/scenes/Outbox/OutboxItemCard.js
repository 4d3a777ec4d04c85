import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { IconButton } from "~/components/IconButton";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useIsLargeText } from "~/components/useIsLargeText";
import { RejectedItemActions } from "~/containers/RejectedItemActions";
import { useNow } from "~/hooks/useNow";
import { useOutboxItemActions } from "~/hooks/useOutboxItemActions";
import { useFormat } from "~/i18n/useFormat";
import { useOutboxFormat } from "~/i18n/useOutboxFormat";
import { QueuedState } from "./QueuedState";

const TILE_BY_KIND = {
  message: { icon: "lifebuoy", tone: "assistance" },
  rollCallAnswer: { icon: "account-check", tone: "message" },
  session: { icon: "shield-check", tone: "live" },
  fix: { icon: "map-marker-path", tone: "live" },
  report: { icon: "alert", tone: "report" },
  photo: { icon: "image", tone: "report" },
};

export function OutboxItemCard({ item, queuedItems }) {
  const { t } = useTranslation();
  const { formatItemTitle, formatRejection } = useOutboxFormat();
  const { discardItem } = useOutboxItemActions(item);
  const isLargeText = useIsLargeText();
  const age = useFormat().formatAge(item.createdAt, useNow());

  const title = formatItemTitle(item);
  const excerpt = item.payload.text ?? item.payload.description;
  const isRejected = item.status === "rejected";
  // Without its start or its stop, watchers would see a trip that is not the real one.
  const canDiscard = !isRejected && item.kind !== "session";
  const discardButton = canDiscard && (
    <IconButton
      icon="trash-can-outline"
      label={t("outbox.discard.label", { title })}
      style={styles.discard}
      onPress={discardItem}
    />
  );

  return (
    <Card>
      <ListRow
        title={title}
        leading={<IconTile {...TILE_BY_KIND[item.kind]} />}
        trailing={!isLargeText && discardButton}
        style={styles.row}
      >
        {Boolean(excerpt) && (
          <Text variant="caption" color="text" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        <Text variant="caption">
          {t(`outbox.items.${item.count > 1 ? "oldest" : "saved"}`, { age })}
        </Text>
        <Text
          variant="label"
          color={isRejected ? "error" : "text"}
          style={styles.state}
        >
          {isRejected ? (
            formatRejection(item)
          ) : (
            <QueuedState item={item} queuedItems={queuedItems} />
          )}
        </Text>
        {isLargeText && discardButton}
      </ListRow>
      {isRejected && <RejectedItemActions item={item} style={styles.actions} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: 12 },
  discard: { marginTop: -4, marginHorizontal: -10 },
  state: { marginTop: 4 },
  actions: { padding: 12 },
});
