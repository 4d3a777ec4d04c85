import { useTranslation } from "react-i18next";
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
          onPress={actions.correctReport}
        />
      )}
      <Row>
        <Button
          isCompact
          variant="outlined"
          label={t("common.retry")}
          onPress={actions.retryItem}
        />
        <Button
          isDestructive
          variant="text"
          label={t("outbox.discard.action")}
          onPress={actions.discardItem}
        />
      </Row>
    </Row>
  );
}
