import { useTranslation } from "react-i18next";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";

/** An action that confirms, then deletes the documents and their images. */
export function useDeleteDocuments(ids, onDeleted) {
  const { t } = useTranslation();
  const { documents, feedback } = useServices();
  const count = ids.length;

  return useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: t("documents.deleteTitle", { count }),
      message: t("documents.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await documents.remove(ids);
    feedback.showMessage(t("documents.deleted", { count }));
    onDeleted?.();
  });
}
