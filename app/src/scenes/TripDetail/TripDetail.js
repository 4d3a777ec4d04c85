import { MINUTE_MS } from "@portolan/rules/durations.js";
import { getLeadingPhase } from "@portolan/rules/sheets.js";
import { getTripStatus, listTripCountries } from "@portolan/rules/trips.js";
import { useTranslation } from "react-i18next";
import { SectionTitle } from "~/components/SectionTitle";
import { EssentialsCard } from "~/containers/EssentialsCard";
import { SheetList } from "~/containers/Sheets/SheetList";
import { TripPlaceholder } from "~/containers/Trips/TripPlaceholder";
import { useNow } from "~/hooks/useNow";
import { useTrips } from "~/hooks/useTrips";
import { Screen } from "~/layout/Screen";
import { CountryAlerts } from "./CountryAlerts";
import { Itinerary } from "./Itinerary";
import { TripActions } from "./TripActions";
import { TripDocumentWarnings } from "./TripDocumentWarnings";

export function TripDetail({ route }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const query = useTrips();
  const trip = query.trips.find(({ id }) => id === route.params.id);

  if (!trip) {
    return (
      <Screen title={t("trips.detail.title")}>
        <TripPlaceholder query={query} />
      </Screen>
    );
  }

  const countries = listTripCountries(trip);
  return (
    <Screen
      title={t("trips.detail.title")}
      actions={<TripActions trip={trip} />}
    >
      <Itinerary trip={trip} now={now} />
      {getTripStatus(trip, now) !== "past" && (
        <>
          <TripDocumentWarnings trip={trip} />
          <CountryAlerts countries={countries} />
        </>
      )}
      <SheetList
        countries={countries}
        leadingPhase={getLeadingPhase(trip, now)}
      />
      <SectionTitle title={t("sheets.essentials.title")} />
      {countries.map((country) => (
        <EssentialsCard key={country} hasTitle country={country} />
      ))}
    </Screen>
  );
}
