import { getRemainingDelayMs } from "@portolan/rules/backoff.js";
import { SECOND_MS } from "@portolan/rules/durations.js";
import { useTranslation } from "react-i18next";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";

/** Why a queued item is waiting, and until when. It renders a string, for use inside Text. */
export function QueuedState({ item, queuedItems }) {
  const { t } = useTranslation();
  const { formatShortDuration } = useFormat();
  const delayMs = getRemainingDelayMs(item, useNow(SECOND_MS));

  if (queuedItems.some(({ id }) => id === item.parentId)) {
    return t(`outbox.state.afterParent.${item.kind}`);
  }
  if (queuedItems.find(({ stream }) => stream === item.stream) !== item) {
    return t("outbox.state.afterPrevious");
  }
  if (delayMs === 0) return t("outbox.state.sending");

  const isUnreachable = item.errorCode === "unreachable";
  return t("outbox.state.nextTry", {
    reason: t(`outbox.state.${isUnreachable ? "unreachable" : "serverError"}`),
    duration: formatShortDuration(delayMs),
  });
}
