import { useTranslation } from "react-i18next";

function getSessionKey({ id, targetId, payload }) {
  if (payload.stoppedAt) return "sessionStop";
  return id === targetId ? "sessionStart" : "sessionChange";
}

/** Words for the items of the outbox store. */
export function useOutboxFormat() {
  const { t } = useTranslation();

  function formatItemTitle(item) {
    const { kind, payload, count } = item;
    switch (kind) {
      case "message":
        return t(`outbox.items.${payload.kind ?? "text"}`);
      case "session":
        return t(`outbox.items.${getSessionKey(item)}`);
      case "fix":
        return t("outbox.count.fix", { count });
      case "report":
        return t("outbox.items.report", {
          category: t(`reports.category.${payload.category}`),
        });
      default:
        return t(`outbox.items.${kind}`);
    }
  }

  /** "2 messages", or "3 items" for several kinds, where all fixes count as one. */
  function formatItemCount(items) {
    const [{ kind }] = items;
    if (items.some((item) => item.kind !== kind)) {
      return t("outbox.count.mixed", { count: items.length });
    }
    const count = items.reduce((sum, item) => sum + item.count, 0);
    return t(`outbox.count.${kind}`, { count });
  }

  /** "1 message waiting", "Rejected: 1 report", or "2 waiting · 1 rejected". */
  function formatUnsentItems(queuedItems, rejectedItems) {
    if (rejectedItems.length === 0) {
      return t("outbox.waiting", { items: formatItemCount(queuedItems) });
    }
    if (queuedItems.length === 0) {
      return t("outbox.rejected", { items: formatItemCount(rejectedItems) });
    }
    return t("outbox.waitingAndRejected", {
      queuedCount: queuedItems.length,
      count: rejectedItems.length,
    });
  }

  const formatRejection = ({ errorCode }) =>
    t([
      `outbox.rejections.${errorCode}`,
      `common.errors.${errorCode}`,
      "outbox.rejections.invalid",
    ]);

  return { formatItemTitle, formatUnsentItems, formatRejection };
}
