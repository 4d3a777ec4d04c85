import { listTripCountries } from "@portolan/rules/trips.js";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { CountryFlag } from "~/components/CountryFlag";
import { ListRow } from "~/components/ListRow";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { TripProgressBadge } from "~/containers/Trips/TripProgressBadge";
import { useTripLabels } from "~/containers/Trips/useTripLabels";

export function TripCard({ trip, status }) {
  const navigation = useNavigation();
  const { formatDateRange } = useTripLabels();
  return (
    <Card>
      <ListRow
        testID="trip-card"
        title={trip.title}
        subtitle={trip.legs.map((leg) => leg.city).join(" · ")}
        maxLines={2}
        style={styles.row}
        onPress={() => navigation.navigate("TripDetail", { id: trip.id })}
      >
        <Text variant="caption">{formatDateRange(trip)}</Text>
        <Row style={styles.badges}>
          {listTripCountries(trip).map((country) => (
            <CountryFlag key={country} country={country} size={22} />
          ))}
          <TripProgressBadge trip={trip} status={status} />
        </Row>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  badges: { marginTop: 6 },
});
