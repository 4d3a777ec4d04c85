import { PLACE_TYPES } from "@portolan/rules/places.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "~/components/EmptyState";
import { Notice } from "~/components/Notice";
import { PagedList } from "~/components/PagedList";
import { SectionTitle } from "~/components/SectionTitle";
import { PlaceRow } from "~/containers/Places/PlaceRow";
import { CountryFallback } from "./CountryFallback";

function ListHeader({ scope, types, missingTypes }) {
  const { t } = useTranslation();
  const { origin, hasChosenArea, resetArea } = scope;
  const missingNames = (types.length > 0 ? types : PLACE_TYPES)
    .filter((type) => missingTypes.includes(type))
    .map((type) => t(`places.typesPlural.${type}`).toLowerCase());
  const resetAction = {
    label: t(scope.position ? "places.nearMe" : "places.resetArea"),
    onPress: resetArea,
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
  // Without an origin there is no request to wait for.
  const isLoaded = Boolean(query.data) || !scope.origin;

  return (
    <PagedList
      query={{ ...query, data: isLoaded ? places : undefined }}
      renderRow={(place) => (
        <PlaceRow place={place} onPress={() => onSelect(place)} />
      )}
      header={
        <ListHeader scope={scope} types={types} missingTypes={missingTypes} />
      }
      emptyState={
        scope.origin && (
          <EmptyState
            icon="map-search-outline"
            title={t("places.noMatch")}
            message={t("places.noMatchHint")}
          />
        )
      }
      isScrollAnchored={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: 14, paddingTop: 10, paddingBottom: 4 },
});
