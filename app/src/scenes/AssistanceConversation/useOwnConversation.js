import { shouldAttachPosition } from "@portolan/rules/assistance.js";
import { useEffect, useMemo } from "react";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useCurrentCase } from "~/hooks/useCurrentCase";
import { useOutboxItems } from "~/hooks/useOutboxItems";
import { useSelectedId } from "~/hooks/useSelectedId";
import { useServices } from "~/hooks/useServices";
import { getCaseQuery } from "~/stores/assistance/caseQueries";

const toQueuedMessage = (outboxItem) => ({
  ...outboxItem.payload,
  senderRole: "traveller",
  outboxItem,
});

/**
 * The case that the route names, or else the current one, with its stored and queued messages.
 * @returns `assistCase` is null before a first message is stored; `pendingQuery`
 *   is the query to wait for when there is nothing to show yet
 */
export function useOwnConversation() {
  const { assistance } = useServices();
  const [selectedId, setSelectedId] = useSelectedId();
  const currentCase = useCurrentCase();
  const caseId = selectedId ?? currentCase?.id;
  const enabled = caseId !== undefined;

  // In the route, the case stays on screen when it closes.
  useEffect(() => {
    if (caseId !== selectedId) setSelectedId(caseId);
  }, [caseId, selectedId, setSelectedId]);

  const caseQuery = useApiQuery({
    ...getCaseQuery(caseId, "traveller"),
    enabled,
  });
  const messagesQuery = useApiQuery({
    ...assistance.getMessagesQuery(caseId),
    enabled,
  });
  const isCurrent = enabled && caseId === currentCase?.id;
  const assistCase = isCurrent
    ? { ...caseQuery.data, ...currentCase }
    : (caseQuery.data ?? null);
  const isSuperseded =
    !isCurrent && currentCase !== null && currentCase.status !== "closed";

  const outboxItems = useOutboxItems("message");
  const messages = useMemo(() => {
    const stored = messagesQuery.data?.items ?? [];
    if (isSuperseded) return stored;
    // A frame can deliver a message before the outbox gets its acknowledgement.
    const isQueued = ({ id }) => !stored.some((message) => message.id === id);
    return [...stored, ...outboxItems.filter(isQueued).map(toQueuedMessage)];
  }, [messagesQuery.data, outboxItems, isSuperseded]);

  return {
    assistCase,
    messages,
    isSuperseded,
    pendingQuery: enabled && messages.length === 0 ? messagesQuery : null,
    showCurrentCase: () => setSelectedId(currentCase.id),
    sendText: (text) =>
      assistance.sendText(assistCase?.id, text, {
        hasPosition: shouldAttachPosition(assistCase, messages),
      }),
  };
}
