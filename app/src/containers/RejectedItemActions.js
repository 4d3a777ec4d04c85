import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Row } from "~/components/Row";
import { useOutboxItemActions } from "~/hooks/useOutboxItemActions";

/** The buttons under a rejected outbox item. */
export function RejectedItemActions({ item, onDiscarded, style }) {
  const { t } = useTranslation();
  const actions = useOutboxItemActions(item, onDiscarded);
  return (
    <Row style={style}>
      {item.kind === "report" && (
        <Button
          isCompact
          icon="pencil-outline"
          label={t("reports.mine.correct")}
          style={styles.mainAction}
          onPress={actions.correctReport}
        />
      )}
      <Button
        isCompact
        variant="outlined"
        label={t("common.retry")}
        style={styles.action}
        onPress={actions.retryItem}
      />
      <Button
        isCompact
        isDestructive
        variant="outlined"
        label={t("outbox.discard.action")}
        style={styles.action}
        onPress={actions.discardItem}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  mainAction: { width: "100%" },
  action: { flexGrow: 1 },
});
