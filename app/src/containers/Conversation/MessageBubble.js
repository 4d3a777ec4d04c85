import { isPositionOutdated } from "@portolan/rules/assistance.js";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "~/components/Text";
import { useUser } from "~/hooks/useUser";
import { useFormat } from "~/i18n/useFormat";
import { useTheme } from "~/theme/useTheme";
import { Bubble, BubbleFooter, BubbleLabel } from "./Bubble";
import { MessageRejection } from "./MessageRejection";

const NOTABLE_DELAY_MS = 2 * MINUTE_MS;

function getTone({ colors, tones }, { isOwnSide, isRejected }) {
  if (isRejected) return tones.error;
  if (isOwnSide) return tones.ownMessage;
  return {
    text: colors.text,
    background: colors.card,
    border: colors.hairline,
  };
}

function DeliveryState({ message: { sentAt, outboxItem }, isRead, color }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  if (outboxItem) {
    return (
      <BubbleFooter icon="clock-outline" color={color}>
        {t("assistance.delivery.waiting")}
      </BubbleFooter>
    );
  }
  return (
    <BubbleFooter icon={isRead ? "check-all" : "check"} color={color}>
      {t(`assistance.delivery.${isRead ? "read" : "sent"}`)} ·{" "}
      {formatTime(sentAt)}
    </BubbleFooter>
  );
}

/** A message that waited in an outbox says so, since its news is that old. */
function ArrivalTime({ message: { sentAt, receivedAt } }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormat();
  const delayMs = Date.parse(receivedAt) - Date.parse(sentAt);
  const time = formatTime(receivedAt);
  return (
    <BubbleFooter color="muted">
      {delayMs < NOTABLE_DELAY_MS
        ? time
        : t("assistance.delivery.late", {
            time,
            delay: formatDuration(delayMs),
          })}
    </BubbleFooter>
  );
}

/** A last known position says how old it was, since the sender may have moved. */
function PositionLabel({ message, color }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const { accuracyM, recordedAt, outboxItem } = message;
  const sentAt = new Date(message.sentAt);

  function formatLabel() {
    if (isPositionOutdated(message, sentAt)) {
      const age = formatDuration(sentAt - new Date(recordedAt));
      return t("assistance.position.outdated", { age });
    }
    if (outboxItem) return t("assistance.position.attached");
    if (accuracyM === null) return t("assistance.kinds.position");
    const distance = formatDistance(accuracyM);
    return t("assistance.position.shared", { distance });
  }

  return (
    <BubbleLabel icon="map-marker" color={color}>
      {formatLabel()}
    </BubbleLabel>
  );
}

export const MessageBubble = memo(function MessageBubble({
  message,
  isOwnSide,
  isRead,
}) {
  const { t } = useTranslation();
  const user = useUser();
  const { kind, text, lat, outboxItem } = message;
  const isRejected = outboxItem?.status === "rejected";
  const tone = getTone(useTheme(), { isOwnSide, isRejected });
  const labelColor = isOwnSide ? tone.text : "link";
  const hasSenderName =
    message.senderRole === "operator" && message.senderId !== user?.id;

  return (
    <Bubble tone={tone} isOwnSide={isOwnSide}>
      {hasSenderName && (
        <BubbleLabel color={labelColor}>
          {message.senderName ?? t("assistance.formerOperator")}
        </BubbleLabel>
      )}
      {kind === "text" && (
        <Text selectable color={tone.text}>
          {text}
        </Text>
      )}
      {kind === "call" && (
        <BubbleLabel icon="phone" variant="strong" color={tone.text}>
          {t("assistance.kinds.call")}
        </BubbleLabel>
      )}
      {lat != null && <PositionLabel message={message} color={labelColor} />}
      {!isOwnSide && <ArrivalTime message={message} />}
      {isRejected && <MessageRejection outboxItem={outboxItem} />}
      {isOwnSide && !isRejected && (
        <DeliveryState message={message} isRead={isRead} color={tone.text} />
      )}
    </Bubble>
  );
});
