import { getCountryBounds } from "@portolan/rules/countries/facts.js";
import { isInBounds } from "@portolan/rules/geometry.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Map } from "~/containers/Map/Map";
import {
  APPEARANCE_BY_PLACE_TYPE,
  getPlaceTitle,
} from "~/containers/Places/placeAppearance";
import { usePlacesInView } from "./usePlacesInView";

const MAX_FITTED_PLACE_COUNT = 6;
const MAX_FIT_ZOOM = 14;
const MAX_WORLD_ZOOM = 3;

/** The first results, without those so far off that the nearest would be lost in the view. */
const listPlacesToFit = (places) =>
  places
    .slice(0, MAX_FITTED_PLACE_COUNT)
    .filter((place) => place.distanceM <= 3 * places[0].distanceM + 5000);

/** The Map props that show the country, or the origin with the selected place or its nearest results. */
function useFitProps(
  { origin, position, country, hasChosenArea },
  filter,
  results,
  selectedPlace,
) {
  const { query, places, isOffline } = results;
  const [fitKey, setFitKey] = useState(null);
  const originKey = origin?.kind === "user" ? "user" : origin;
  const searchKey = JSON.stringify([originKey, filter, isOffline]);
  const isSettled = isOffline || !(query.isPending || query.isPlaceholderData);
  if (isSettled && fitKey !== searchKey) setFitKey(searchKey);

  if (country && !position && !hasChosenArea && !filter.q && !selectedPlace) {
    return { fitKey, fitBounds: getCountryBounds(country) };
  }
  const fittedPlaces = selectedPlace
    ? [selectedPlace]
    : listPlacesToFit(places);
  const fitPositions = origin ? [origin, ...fittedPlaces] : fittedPlaces;
  const maxFitZoom = places.length > 0 ? MAX_FIT_ZOOM : undefined;
  return { fitKey, fitPositions, maxFitZoom };
}

export function PlaceMap({ scope, filter, results, selectedPlace, onSelect }) {
  const { t } = useTranslation();
  const [mapView, setMapView] = useState(null);
  const { position, origin } = scope;
  const { isOffline } = results;
  // Without an origin the map opens on the whole world, which is not an area to search.
  const view = origin || mapView?.zoom > MAX_WORLD_ZOOM ? mapView : null;
  const { places: placesInView, clusters } = usePlacesInView(
    view,
    filter,
    results,
  );

  const places = placesInView
    .filter((place) => place.id !== selectedPlace?.id)
    .concat(selectedPlace ?? []);
  const markers = places.map((place) => ({
    id: place.id,
    lat: place.lat,
    lng: place.lng,
    name: getPlaceTitle(place),
    ...APPEARANCE_BY_PLACE_TYPE[place.type],
  }));
  if (position) {
    markers.push({
      ...position,
      id: "position",
      name: t("assistance.position.title"),
      label: t("common.you"),
      isAlwaysShown: true,
      isPassive: true,
    });
  }
  const isOriginOutOfView =
    view && !(origin && isInBounds(origin, view.bounds));

  return (
    <Map
      {...useFitProps(scope, filter, results, selectedPlace)}
      markers={markers}
      clusters={clusters}
      isClustered={isOffline}
      selectedMarkerId={selectedPlace?.id}
      followPosition={selectedPlace}
      style={styles.map}
      onViewChange={setMapView}
      onMarkerPress={(id) => onSelect(places.find((place) => place.id === id))}
      onMapPress={() => onSelect(null)}
    >
      {isOriginOutOfView && !isOffline && !selectedPlace && (
        <Button
          isCompact
          variant="outlined"
          icon="map-search-outline"
          label={t("places.searchArea")}
          style={styles.areaButton}
          onPress={() => scope.chooseArea(view)}
        />
      )}
    </Map>
  );
}

const styles = StyleSheet.create({
  map: { flex: 3 },
  areaButton: { position: "absolute", top: 10, alignSelf: "center" },
});
