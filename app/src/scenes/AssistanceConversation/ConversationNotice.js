import { shouldSuggestCall } from "@portolan/rules/assistance.js";
import { useTranslation } from "react-i18next";
import { ActionButton } from "~/components/ActionButton";
import { Notice } from "~/components/Notice";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useCallAssistance } from "~/hooks/useCallAssistance";
import { useIsKeyboardVisible } from "~/hooks/useIsKeyboardVisible";
import { useNow } from "~/hooks/useNow";

/** Says that the case is closed, or suggests a call when nobody answers. */
export function ConversationNotice({ assistCase, messages }) {
  const { t } = useTranslation();
  const callAssistance = useCallAssistance();
  const isKeyboardVisible = useIsKeyboardVisible();
  const now = useNow();
  const isClosed =
    assistCase?.status === "closed" && !messages.at(-1)?.outboxItem;

  const isCallSuggested = !isClosed && shouldSuggestCall(messages, now);
  const message = t("assistance.conversation.suggestCall");
  useAnnouncement(isCallSuggested && message);

  if (isClosed) {
    if (isKeyboardVisible) return null;
    return (
      <Notice
        tone="neutral"
        icon="check-circle-outline"
        title={t("assistance.progress.closed")}
        message={t("assistance.conversation.reopenHint")}
      />
    );
  }
  if (!isCallSuggested) return null;

  // Above a keyboard there is no room for the button, and the header has one.
  return isKeyboardVisible ? (
    <Notice icon="clock-alert-outline" message={message} />
  ) : (
    <ActionButton
      aria-live="polite"
      tone="assistance"
      icon="phone"
      title={t("assistance.conversation.callNow")}
      subtitle={message}
      onPress={callAssistance}
    />
  );
}
