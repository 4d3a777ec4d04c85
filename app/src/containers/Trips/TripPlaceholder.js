import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";

/** Stands in for a trip that the result of useTrips does not hold. */
export function TripPlaceholder({ query }) {
  const { t } = useTranslation();
  if (!query.data || query.isFetching)
    return <QueryPlaceholder query={query} />;
  return (
    <EmptyState
      icon="bag-suitcase-off-outline"
      title={t("trips.missing.title")}
      message={t("trips.missing.message")}
    />
  );
}
