import { useTranslation } from "react-i18next";
import { TripPlaceholder } from "~/containers/Trips/TripPlaceholder";
import { useTrips } from "~/hooks/useTrips";
import { Screen } from "~/layout/Screen";
import { TripForm } from "./TripForm";

export function TripEditor({ route }) {
  const { t } = useTranslation();
  const query = useTrips();
  const tripId = route.params?.id;
  const trip = query.trips.find(({ id }) => id === tripId);

  if (tripId && !trip) {
    return (
      <Screen title={t("trips.editor.editTitle")}>
        <TripPlaceholder query={query} />
      </Screen>
    );
  }
  return <TripForm key={tripId} trip={trip} />;
}
