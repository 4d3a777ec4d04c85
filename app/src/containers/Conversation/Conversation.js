import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Notice } from "~/components/Notice";
import { buildTimeline } from "./buildTimeline";
import { MessageBubble } from "./MessageBubble";
import { NoteBubble } from "./NoteBubble";
import { DayLine, EventLine } from "./TimelineLines";
import { useMessageAnnouncement } from "./useMessageAnnouncement";
import { useReadMark } from "./useReadMark";

const STAY_AT_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};
const OTHER_ROLE = { traveller: "operator", operator: "traveller" };

const getKey = (entry) => entry.key;
const getType = (entry) => entry.type;

/**
 * A case's messages and status changes, as the traveller or an operator sees them.
 * Showing it marks the other side's messages as read.
 * @param {object|null} props.assistCase null until a first message reaches the server
 * @param {object[]} props.messages a queued one has `outboxItem` and no `sequence`
 * @param {object[]} [props.notes]
 * @param {"traveller"|"operator"} props.viewerRole
 * @param {import("react").ReactNode} [props.children] follow the last message, and scroll with it
 */
export function Conversation({
  assistCase,
  messages,
  notes,
  viewerRole,
  children,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const events = assistCase?.events;
  const entries = useMemo(
    () => buildTimeline({ messages, events, notes }),
    [messages, events, notes],
  );
  useReadMark(assistCase, messages, viewerRole);
  useMessageAnnouncement(messages, viewerRole);

  const scrollToEnd = useCallback(() => {
    listRef.current?.scrollToEnd({ animated: false });
  }, []);
  // A new message counts as read, so it must be in view.
  const lastKey = entries.at(-1)?.key;
  useEffect(scrollToEnd, [scrollToEnd, lastKey]);

  const readSequence = assistCase?.readSequence[OTHER_ROLE[viewerRole]];

  function renderEntry({ item: { type, time, record } }) {
    if (type === "day") return <DayLine time={time} />;
    if (type === "event") return <EventLine event={record} />;
    if (type === "note") return <NoteBubble note={record} />;
    return (
      <MessageBubble
        message={record}
        isOwnSide={record.senderRole === viewerRole}
        isRead={record.sequence <= readSequence}
      />
    );
  }

  return (
    <View
      role="log"
      aria-label={t("assistance.conversation.label")}
      style={styles.list}
    >
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={getKey}
        getItemType={getType}
        renderItem={renderEntry}
        maintainVisibleContentPosition={STAY_AT_END}
        ListFooterComponent={
          // FlashList follows the growth of its rows, but not that of its footer.
          <View style={styles.footer} onLayout={scrollToEnd}>
            {assistCase?.outcome && (
              <Notice
                tone="success"
                title={t("assistance.close.outcome")}
                message={assistCase.outcome}
              />
            )}
            {children}
          </View>
        }
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { gap: 10, paddingHorizontal: 16, paddingBottom: 12 },
});
