import { getCountryName } from "@portolan/rules/countries/names.js";
import { getTripStatus, isLegCurrent } from "@portolan/rules/trips.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "~/components/Badge";
import { Card } from "~/components/Card";
import { CountryFlag } from "~/components/CountryFlag";
import { Icon } from "~/components/Icon";
import { ListRow } from "~/components/ListRow";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { TripProgressBadge } from "~/containers/Trips/TripProgressBadge";
import { useTripLabels } from "~/containers/Trips/useTripLabels";
import { TABS_ROUTE } from "~/navigation/linking";

/** Opens the Map tab on the leg's city. */
function LegRow({ leg, now }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useTripLabels();
  const { country, city } = leg;
  return (
    <ListRow
      testID="trip-leg"
      leading={<CountryFlag country={country} />}
      title={`${city}, ${getCountryName(country, i18n.language)}`}
      trailing={<Icon name="map-search-outline" color="link" />}
      onPress={() =>
        navigation.popTo(TABS_ROUTE, {
          screen: "Map",
          params: { country, city },
        })
      }
    >
      <Row style={styles.dates}>
        <Text variant="caption">{formatDateRange(leg)}</Text>
        {isLegCurrent(leg, now) && (
          <Badge tone="success" label={t("trips.detail.today")} />
        )}
      </Row>
    </ListRow>
  );
}

export function Itinerary({ trip, now }) {
  const { t } = useTranslation();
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
          <LegRow key={leg.id} leg={leg} now={now} />
        ))}
      </Card>
      <Text variant="caption">{t("trips.detail.legHint")}</Text>
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6 }, dates: { rowGap: 2 } });
