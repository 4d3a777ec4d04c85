import { getCountryName } from "@portolan/rules/countries/names.js";
import { getTripStatus, isLegCurrent } from "@portolan/rules/trips.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "~/components/Badge";
import { Card } from "~/components/Card";
import { CountryFlag } from "~/components/CountryFlag";
import { ListRow } from "~/components/ListRow";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { TripProgressBadge } from "~/containers/Trips/TripProgressBadge";
import { useTripLabels } from "~/containers/Trips/useTripLabels";

export function Itinerary({ trip, now }) {
  const { t, i18n } = useTranslation();
  const { formatDateRange } = useTripLabels();
  return (
    <>
      <View style={styles.heading}>
        <Text variant="title" role="heading" aria-level={2}>
          {trip.title}
        </Text>
        <Row>
          <TripProgressBadge trip={trip} status={getTripStatus(trip, now)} />
          {trip.legs.length > 1 && (
            <Text variant="caption">{formatDateRange(trip)}</Text>
          )}
        </Row>
      </View>
      <Card>
        {trip.legs.map((leg) => (
          <ListRow
            key={leg.id}
            testID="trip-leg"
            leading={<CountryFlag country={leg.country} />}
            title={`${leg.city}, ${getCountryName(leg.country, i18n.language)}`}
            subtitle={formatDateRange(leg)}
            trailing={
              isLegCurrent(leg, now) && (
                <Badge tone="success" label={t("trips.detail.today")} />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6 } });
