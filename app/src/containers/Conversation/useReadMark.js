import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useConnection } from "~/hooks/useConnection";
import { useServices } from "~/hooks/useServices";

/** Marks the other side's `messages` as read while the user can see them. */
export function useReadMark(assistCase, messages, role) {
  const { api, assistance, events, platform } = useServices();
  const { isOnline } = useConnection();
  const caseId = assistCase?.id;
  const sequence = messages.findLast(
    ({ senderRole }) => senderRole !== role,
  )?.sequence;
  const isUnread = sequence > assistCase?.readSequence[role];

  useFocusEffect(
    useCallback(() => {
      assistance.setFocusedCase(caseId);
      return () => assistance.setFocusedCase(null);
    }, [assistance, caseId]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isUnread || !isOnline) return;
      function markRead() {
        if (!platform.appState.isVisible()) return;
        // After a failure the messages stay unread, and reconnecting tries again.
        api.post(`/cases/${caseId}/read`, { sequence }).catch(() => {});
      }
      markRead();
      events.on("foreground", markRead);
      return () => {
        events.off("foreground", markRead);
      };
    }, [api, events, platform, caseId, sequence, isUnread, isOnline]),
  );
}
