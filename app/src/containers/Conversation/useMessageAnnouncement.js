import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader read each message that arrives, as `role="log"` does in a browser. */
export function useMessageAnnouncement(messages, viewerRole) {
  const { t } = useTranslation();
  const message = messages.findLast(
    ({ senderRole }) => senderRole !== viewerRole,
  );
  const announcedId = useRef(message?.id);

  useEffect(() => {
    if (!message || message.id === announcedId.current) return;
    announcedId.current = message.id;
    AccessibilityInfo.announceForAccessibility(
      message.text ?? t(`assistance.kinds.${message.kind}`),
    );
  }, [message, t]);
}
