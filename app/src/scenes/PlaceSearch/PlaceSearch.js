import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { SearchField } from "~/components/SearchField";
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

export function PlaceSearch() {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasMap = Boolean(useServices().platform.MapView);
  const [text, setText] = useState("");
  const [types, setTypes] = useState([]);
  const [selectedPlace, setSelectedPlace] = useState(null);
  const scope = useSearchOrigin();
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

  const Results = results.isOffline ? OfflineResults : PlaceList;
  return (
    <Screen layout="column" title={t("places.tab")}>
      <View style={styles.filters}>
        <SearchField
          label={t("places.search")}
          value={text}
          onChange={createFilterHandler(setText)}
        />
        <TypeFilter types={types} onChange={createFilterHandler(setTypes)} />
      </View>
      {hasMap && (
        <PlaceMap
          scope={scope}
          filter={filter}
          results={results}
          selectedPlace={selectedPlace}
          onSelect={selectPlace}
        />
      )}
      <View style={styles.panel}>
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
  // With the keyboard open, the map gives up its height first.
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    backgroundColor: colors.card,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  results: { flex: 1 },
  hidden: { display: "none" },
}));
