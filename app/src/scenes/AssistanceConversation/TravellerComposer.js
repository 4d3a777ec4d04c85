import { shouldAttachPosition } from "@portolan/rules/assistance.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Composer } from "~/containers/Conversation/Composer";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";
import { useSettingsAction } from "~/hooks/useSettingsAction";

function SharePositionButton({ caseId }) {
  const { t } = useTranslation();
  const { assistance, position, feedback } = useServices();
  const getSettingsAction = useSettingsAction();

  const { run, isBusy } = useAction(async () => {
    const { status } = await position.requestPermission();
    if (status !== "granted") {
      feedback.showMessage(
        t("common.location.denied"),
        getSettingsAction("app"),
      );
    } else if (!(await assistance.sharePosition(caseId))) {
      feedback.showMessage(t("assistance.position.notFound"));
    }
  });

  return (
    <Button
      variant="text"
      icon="map-marker"
      label={t("assistance.position.share")}
      isBusy={isBusy}
      style={styles.shareButton}
      onPress={run}
    />
  );
}

export function TravellerComposer({ assistCase, messages }) {
  const { t } = useTranslation();
  const { assistance } = useServices();
  const caseId = assistCase?.id;
  const hasPosition = shouldAttachPosition(assistCase, messages);
  const isUnderway = messages.length > 0 && assistCase?.status !== "closed";
  return (
    <>
      {isUnderway && <SharePositionButton caseId={caseId} />}
      <Composer
        draftKey="caseDraft"
        label={t("assistance.conversation.message")}
        onSend={(text) => assistance.sendText(caseId, text, { hasPosition })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shareButton: { alignSelf: "flex-start", marginVertical: -8 },
});
