import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { IconButton } from "~/components/IconButton";
import { SearchField } from "~/components/SearchField";
import { useIsLargeText } from "~/components/useIsLargeText";
import { useDebouncedValue } from "~/hooks/useDebouncedValue";
import { useServices } from "~/hooks/useServices";
import { Screen } from "~/layout/Screen";
import { defineStyles } from "~/theme/defineStyles";
import { OfflineResults } from "./OfflineResults";
import { PlaceList } from "./PlaceList";
import { PlaceMap } from "./PlaceMap";
import { SelectedPlace } from "./SelectedPlace";
import { TypeFilter } from "./TypeFilter";
import { usePlaceResults } from "./usePlaceResults";
import { useSearchOrigin } from "./useSearchOrigin";

/** @param {{country: string, city: string}} [props.destination] searched instead of the device's position */
export function PlaceFinder({ destination, clearDestination }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasMap = Boolean(useServices().platform.MapView);
  const [text, setText] = useState("");
  const [types, setTypes] = useState([]);
  const [selectedPlace, setSelectedPlace] = useState(null);
  const [isListExpanded, setIsListExpanded] = useState(useIsLargeText());
  const scope = useSearchOrigin(destination, clearDestination);
  const filter = { q: useDebouncedValue(text.trim()), type: types.join(",") };
  const results = usePlaceResults(scope.origin, filter);

  function selectPlace(place) {
    Keyboard.dismiss();
    setSelectedPlace(place);
  }

  const createFilterHandler = (setValue) => (value) => {
    setSelectedPlace(null);
    setValue(value);
  };

  const isMapShown = hasMap && (!isListExpanded || selectedPlace !== null);
  function toggleMap() {
    setIsListExpanded(isMapShown);
    setSelectedPlace(null);
  }

  const Results = results.isOffline ? OfflineResults : PlaceList;
  return (
    <Screen layout="column" title={t("places.tab")}>
      <View style={styles.filters}>
        <View style={styles.searchRow}>
          <SearchField
            label={t("places.search")}
            value={text}
            onChange={createFilterHandler(setText)}
            style={styles.search}
          />
          {hasMap && (
            <IconButton
              tone="info"
              icon={isMapShown ? "format-list-bulleted" : "map-outline"}
              label={t(isMapShown ? "places.hideMap" : "places.showMap")}
              onPress={toggleMap}
            />
          )}
        </View>
        <TypeFilter types={types} onChange={createFilterHandler(setTypes)} />
      </View>
      {isMapShown && (
        <PlaceMap
          scope={scope}
          filter={filter}
          results={results}
          selectedPlace={selectedPlace}
          onSelect={selectPlace}
        />
      )}
      <View style={[styles.panel, !selectedPlace && styles.listPanel]}>
        {/* Stays mounted under a selected place, which keeps its scroll position. */}
        <View style={selectedPlace ? styles.hidden : styles.results}>
          <Results
            key={`${filter.type} ${filter.q}`}
            scope={scope}
            types={types}
            results={results}
            onSelect={selectPlace}
          />
        </View>
        {selectedPlace && (
          <SelectedPlace
            place={selectedPlace}
            scope={scope}
            onClose={() => setSelectedPlace(null)}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  filters: {
    gap: 8,
    padding: 12,
    backgroundColor: colors.card,
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
  },
  searchRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  search: { flex: 1 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  // With the keyboard open, the map gives up its height first.
  listPanel: { flexGrow: 1, flexBasis: 200 },
  results: { flex: 1 },
  hidden: { display: "none" },
}));
