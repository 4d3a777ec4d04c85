import { MINUTE_MS } from "@portolan/rules/durations.js";
import { groupTripsByStatus } from "@portolan/rules/trips.js";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { EmptyState } from "~/components/EmptyState";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SectionTitle } from "~/components/SectionTitle";
import { LastUpdated } from "~/containers/LastUpdated";
import { useNow } from "~/hooks/useNow";
import { useTrips } from "~/hooks/useTrips";
import { Screen } from "~/layout/Screen";
import { TripCard } from "./TripCard";

const listRows = (trips, now) =>
  Object.entries(groupTripsByStatus(trips, now)).flatMap(([status, group]) =>
    group.map((trip, index) => ({ trip, status, isFirst: index === 0 })),
  );

function TripList({ trips, fetchedAt }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  return (
    <FlashList
      data={listRows(trips, now)}
      keyExtractor={({ trip }) => trip.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: { trip, status, isFirst } }) => (
        <View style={styles.row}>
          {isFirst && <SectionTitle title={t(`trips.status.${status}`)} />}
          <TripCard trip={trip} status={status} />
        </View>
      )}
      ListFooterComponent={
        <LastUpdated fetchedAt={fetchedAt} style={styles.footer} />
      }
    />
  );
}

export function Trips() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTrips();
  const { trips, data } = query;
  const hasTrips = trips.length > 0;
  const addAction = {
    icon: "plus",
    label: t("trips.add"),
    onPress: () => navigation.navigate("TripEditor"),
  };

  return (
    <Screen title={t("trips.tab")} layout={hasTrips ? "column" : "scroll"}>
      {!data && <QueryPlaceholder query={query} />}
      {data && !hasTrips && (
        <EmptyState
          icon="bag-suitcase-outline"
          title={t("trips.empty.title")}
          message={t("trips.empty.message")}
          action={addAction}
        />
      )}
      {hasTrips && (
        <>
          <TripList trips={trips} fetchedAt={data.fetchedAt} />
          <Button style={styles.addButton} {...addAction} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingTop: 12, paddingHorizontal: 16 },
  // Lets the last trip scroll clear of the button.
  footer: { padding: 16, paddingBottom: 88 },
  addButton: { position: "absolute", right: 16, bottom: 16 },
});
