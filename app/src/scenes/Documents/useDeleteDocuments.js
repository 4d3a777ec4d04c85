import { useTranslation } from "react-i18next";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useServices } from "~/hooks/useServices";

/** An action that confirms, then deletes the documents and their images. */
export function useDeleteDocuments(ids, onDeleted) {
  const { t } = useTranslation();
  const { documents, feedback } = useServices();
  const count = ids.length;

  return useConfirmedAction(
    {
      title: t("documents.deleteTitle", { count }),
      message: t("documents.deleteMessage"),
      confirmLabel: t("common.delete"),
    },
    async () => {
      await documents.remove(ids);
      feedback.showMessage(t("documents.deleted", { count }));
      onDeleted?.();
    },
  );
}
