import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { useDeleteDocuments } from "./useDeleteDocuments";

/** Explains documents whose encryption key is missing from the keychain. */
export function UnreadableNotice({ ids }) {
  const { t } = useTranslation();
  const deletion = useDeleteDocuments(ids);
  return (
    <Notice
      icon="key-alert-outline"
      title={t("documents.unreadableTitle", { count: ids.length })}
      message={t("documents.unreadableMessage")}
      action={{ label: t("common.delete"), onPress: deletion.run }}
    />
  );
}
