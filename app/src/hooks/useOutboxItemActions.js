import { useTranslation } from "react-i18next";
import { useOutboxFormat } from "~/i18n/useOutboxFormat";
import { useAction } from "./useAction";
import { useFocusedNavigation } from "./useFocusedNavigation";
import { useServices } from "./useServices";

/** What a traveller can do with an item of the outbox store. */
export function useOutboxItemActions(item, onDiscarded) {
  const { t } = useTranslation();
  const { outbox, reports, feedback } = useServices();
  const { formatItemTitle } = useOutboxFormat();
  const navigation = useFocusedNavigation();

  const listIds = async () =>
    item.kind === "fix" ? outbox.listFixIds(item.status) : [item.id];

  async function discardItem() {
    // Listed first, so that a fix recorded during the question is kept.
    const ids = await listIds();
    const isConfirmed = await feedback.confirm({
      title: t("outbox.discard.title"),
      message: t("outbox.discard.message", { title: formatItemTitle(item) }),
      confirmLabel: t("outbox.discard.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The outbox keeps sending during the question.
    if (!outbox.store.getState().items.some(({ id }) => ids.includes(id))) {
      feedback.showMessage(t("outbox.discard.alreadySent"));
      return;
    }
    await outbox.discard(ids);
    feedback.showMessage(t("outbox.discard.done"));
    onDiscarded?.();
  }

  async function correctReport() {
    const canReplaceDraft =
      !reports.draft.hasContent() ||
      (await feedback.confirm({
        title: t("reports.mine.replaceTitle"),
        message: t("reports.mine.replaceMessage"),
        confirmLabel: t("reports.mine.replace"),
        isDestructive: true,
      }));
    if (!canReplaceDraft) return;
    await reports.draft.loadRejectedReport(item.id);
    navigation.popTo("ReportRisk");
  }

  return {
    retryItem: useAction(async () => outbox.retry(await listIds())).run,
    discardItem: useAction(discardItem).run,
    correctReport: useAction(correctReport).run,
  };
}
