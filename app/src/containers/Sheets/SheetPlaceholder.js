import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";

/** Stands in for a sheet that the result of useSheets does not hold. */
export function SheetPlaceholder({ query }) {
  const { t } = useTranslation();
  if (!query.sheets) return <QueryPlaceholder query={query} />;
  return (
    <EmptyState
      icon="book-off-outline"
      title={t("sheets.missing.title")}
      message={t("sheets.missing.message")}
    />
  );
}
