import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useMemberApi } from "~/hooks/useMemberApi";
import { useServices } from "~/hooks/useServices";
import { MAX_BAR_FONT_SCALE } from "~/theme/metrics";
import { BulkFeaturesDialog } from "./BulkFeaturesDialog";

/** @param props.selection from useMemberSelection */
export function SelectionActions({ selection }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const memberApi = useMemberApi();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { count, isAll, requestBody } = selection;
  const summary = t("members.selection.count", { count });
  useAnnouncement(summary);

  const resend = useConfirmedAction(
    {
      title: t("members.selection.resendTitle"),
      message: t("members.selection.resendMessage"),
      confirmLabel: t("members.selection.resend"),
      isDestructive: false,
    },
    async () => {
      const { queued } = await memberApi.resendInvitations(requestBody);
      feedback.showMessage(t("members.invitationsQueued", { count: queued }));
      selection.toggleActive();
    },
  );

  return (
    <>
      <Row style={styles.summary}>
        <Text variant="strong" aria-live="polite">
          {summary}
        </Text>
        <Button
          variant="text"
          label={t(
            isAll ? "members.selection.clear" : "members.selection.selectAll",
          )}
          onPress={isAll ? selection.clearSelection : selection.selectAll}
        />
      </Row>
      <Row>
        <Button
          isCompact
          variant="outlined"
          label={t("members.selection.resend")}
          disabled={count === 0}
          isBusy={resend.isBusy}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.action}
          onPress={resend.run}
        />
        <Button
          isCompact
          label={t("members.selection.changePlan")}
          disabled={count === 0}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.action}
          onPress={() => setIsDialogOpen(true)}
        />
      </Row>
      {isDialogOpen && (
        <BulkFeaturesDialog
          selection={selection}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: "space-between", paddingLeft: 4 },
  action: { flexGrow: 1 },
});
