import { useTranslation } from "react-i18next";
import { useFormat } from "~/i18n/useFormat";
import { EmptyState } from "./EmptyState";
import { Spinner } from "./Spinner";

/** Stands in for a query that has no data: a spinner, or its error with a retry. */
export function QueryPlaceholder({ query: { error, refetch } }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  if (!error) return <Spinner />;
  if (error.code === "not_found") {
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t("common.notFound")}
        message={formatError(error)}
      />
    );
  }
  return (
    <EmptyState
      icon={
        error.code === "unreachable"
          ? "cloud-off-outline"
          : "alert-circle-outline"
      }
      title={t("common.loadFailed")}
      message={formatError(error)}
      action={{
        label: t("common.retry"),
        variant: "outlined",
        onPress: () => refetch(),
      }}
    />
  );
}
