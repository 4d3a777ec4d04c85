import { MINUTE_MS } from "@portolan/rules/durations.js";
import { groupTripsByStatus } from "@portolan/rules/trips.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "~/components/EmptyState";
import {
  FloatingButton,
  FLOATING_BUTTON_INSET,
} from "~/components/FloatingButton";
import { PagedList } from "~/components/PagedList";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SectionTitle } from "~/components/SectionTitle";
import { LastUpdated } from "~/containers/LastUpdated";
import { useAction } from "~/hooks/useAction";
import { useNow } from "~/hooks/useNow";
import { useTrips } from "~/hooks/useTrips";
import { Screen } from "~/layout/Screen";
import { TripCard } from "./TripCard";

const listRows = (trips, now) =>
  Object.entries(groupTripsByStatus(trips, now)).flatMap(([status, group]) =>
    group.map((trip, index) => ({ trip, status, isFirst: index === 0 })),
  );

function TripList({ query: { trips, data, refetch } }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const refresh = useAction(refetch);
  return (
    <PagedList
      query={{ data: listRows(trips, now) }}
      keyExtractor={({ trip }) => trip.id}
      hasDividers={false}
      isScrollAnchored={false}
      renderRow={({ trip, status, isFirst }) => (
        <View style={styles.row}>
          {isFirst && <SectionTitle title={t(`trips.status.${status}`)} />}
          <TripCard trip={trip} status={status} />
        </View>
      )}
      ListFooterComponent={
        <LastUpdated fetchedAt={data.fetchedAt} style={styles.footer} />
      }
      contentContainerStyle={styles.content}
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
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
          <TripList query={query} />
          <FloatingButton {...addAction} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_INSET },
  row: { gap: 12, paddingTop: 12, paddingHorizontal: 16 },
  footer: { padding: 16 },
});
