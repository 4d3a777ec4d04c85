import { shouldSuggestCall } from "@portolan/rules/assistance.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "~/components/ActionButton";
import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useAction } from "~/hooks/useAction";
import { useCallAssistance } from "~/hooks/useCallAssistance";
import { useNow } from "~/hooks/useNow";
import { useServices } from "~/hooks/useServices";
import { useSettingsAction } from "~/hooks/useSettingsAction";

const hasFailedToSend = ({ outboxItem }) =>
  outboxItem?.status === "rejected" || outboxItem?.attempts > 0;

function findCallReason(messages, now) {
  if (messages.some(hasFailedToSend)) return "unsent";
  return shouldSuggestCall(messages, now) ? "unanswered" : null;
}

function CallSuggestion({ reason }) {
  const { t } = useTranslation();
  const callAssistance = useCallAssistance();
  const message = t(`assistance.callSuggestion.${reason}`);
  useAnnouncement(message);
  return (
    <ActionButton
      aria-live="polite"
      tone="assistance"
      icon="phone"
      title={t("assistance.callSuggestion.title")}
      subtitle={message}
      onPress={callAssistance}
    />
  );
}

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
      isCompact
      variant="outlined"
      icon="map-marker"
      label={t("assistance.position.share")}
      isBusy={isBusy}
      style={styles.shareButton}
      onPress={run}
    />
  );
}

/** What the traveller can do after the last message: reopen the case, share a position, or call. */
export function Suggestions({ assistCase, messages }) {
  const { t } = useTranslation();
  const callReason = findCallReason(messages, useNow());
  const isReopening = Boolean(messages.at(-1).outboxItem);

  if (assistCase?.status === "closed" && !isReopening) {
    return (
      <Notice
        tone="neutral"
        title={t("assistance.progress.closed")}
        message={t("assistance.conversation.reopenHint")}
      />
    );
  }
  return (
    <>
      <SharePositionButton caseId={assistCase?.id} />
      {callReason && <CallSuggestion reason={callReason} />}
    </>
  );
}

const styles = StyleSheet.create({ shareButton: { alignSelf: "flex-end" } });
