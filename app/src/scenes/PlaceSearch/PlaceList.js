import { PLACE_TYPES } from "@portolan/rules/places.js";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { EmptyState } from "~/components/EmptyState";
import { Notice } from "~/components/Notice";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { SectionTitle } from "~/components/SectionTitle";
import { PlaceRow } from "~/containers/Places/PlaceRow";
import { CountryFallback } from "./CountryFallback";

function ListHeader({ scope, types, missingTypes }) {
  const { t } = useTranslation();
  const { origin, hasChosenArea, chooseArea } = scope;
  const missingNames = (types.length > 0 ? types : PLACE_TYPES)
    .filter((type) => missingTypes.includes(type))
    .map((type) => t(`places.typesPlural.${type}`).toLowerCase());
  const resetAction = {
    label: t("places.resetArea"),
    onPress: () => chooseArea(null),
  };
  return (
    <View style={styles.header}>
      <CountryFallback scope={scope} />
      {missingNames.length > 0 && (
        <Notice
          tone="neutral"
          message={t("places.missingTypes", { types: missingNames.join(", ") })}
        />
      )}
      {origin && (
        <SectionTitle
          title={t(`places.nearest.${origin.kind}`, { town: origin.town })}
          action={hasChosenArea ? resetAction : undefined}
        />
      )}
    </View>
  );
}

export function PlaceList({ scope, types, results, onSelect }) {
  const { t } = useTranslation();
  const { query, places, missingTypes } = results;

  function renderEmptyState() {
    if (!scope.origin) return null;
    if (!query.data) return <QueryPlaceholder query={query} />;
    return (
      <EmptyState
        icon="map-search-outline"
        title={t("places.noMatch")}
        message={t("places.noMatchHint")}
      />
    );
  }

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={places}
      keyExtractor={(place) => place.id}
      renderItem={({ item }) => (
        <PlaceRow place={item} onPress={() => onSelect(item)} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <ListHeader scope={scope} types={types} missingTypes={missingTypes} />
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        query.hasNextPage ? <QueryPlaceholder query={query} /> : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: 14, paddingTop: 10, paddingBottom: 4 },
});
