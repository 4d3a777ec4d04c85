import { MINUTE_MS } from "@portolan/rules/durations.js";
import {
  groupTripsByStatus,
  selectCurrentTrip,
} from "@portolan/rules/trips.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { CountryAdviceRow } from "~/containers/CountryAdviceRow";
import { useTripLabels } from "~/containers/Trips/useTripLabels";
import { useNow } from "~/hooks/useNow";
import { useTrips } from "~/hooks/useTrips";

function TripRow({ trip }) {
  const navigation = useNavigation();
  const { formatProgress, formatNextLeg } = useTripLabels();
  return (
    <ListRow
      testID="home-trip"
      icon="bag-suitcase"
      title={trip.title}
      subtitle={[formatProgress(trip), formatNextLeg(trip)]
        .filter(Boolean)
        .join(" · ")}
      maxLines={2}
      onPress={() => navigation.navigate("TripDetail", { id: trip.id })}
    />
  );
}

/** The current trip, or else the next one, and the way to `country`'s advice. */
export function TravelCard({ country }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { trips, data } = useTrips();
  if (!data && !country) return null;

  const trip =
    selectCurrentTrip(trips, now) ?? groupTripsByStatus(trips, now).upcoming[0];
  return (
    <Card>
      {trip && <TripRow trip={trip} />}
      {data && !trip && (
        <ListRow
          icon="bag-suitcase-outline"
          title={t("home.planTrip")}
          subtitle={t("home.planTripHint")}
          onPress={() => navigation.navigate("TripEditor")}
        />
      )}
      {country && <CountryAdviceRow country={country} />}
    </Card>
  );
}
