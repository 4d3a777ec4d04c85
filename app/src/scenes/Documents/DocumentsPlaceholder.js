import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { Spinner } from "~/components/Spinner";
import { useDocuments } from "~/hooks/useDocuments";
import { useServices } from "~/hooks/useServices";
import { Screen } from "~/layout/Screen";

/** Replaces a documents screen that has no document to show, saying why. */
export function DocumentsPlaceholder() {
  const { t } = useTranslation();
  const { load } = useServices().documents;
  const { status } = useDocuments();

  return (
    <Screen title={t("documents.title")}>
      {status === "loading" && <Spinner />}
      {status === "unsupported" && (
        <EmptyState
          icon="cellphone-lock"
          title={t("documents.unsupportedTitle")}
          message={t("documents.unsupportedMessage")}
        />
      )}
      {status === "failed" && (
        <EmptyState
          icon="lock-alert-outline"
          title={t("documents.failedTitle")}
          message={t("documents.failedMessage")}
          action={{ label: t("common.retry"), onPress: load }}
        />
      )}
      {status === "ready" && (
        <EmptyState icon="file-hidden" title={t("documents.notFound")} />
      )}
    </Screen>
  );
}
