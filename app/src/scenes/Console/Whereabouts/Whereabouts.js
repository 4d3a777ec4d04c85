import { COUNTRY_CODES } from "@portolan/rules/fields.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useIsWide } from "~/hooks/useIsWide";
import { useSelectedId } from "~/hooks/useSelectedId";
import { ListDetailScreen } from "~/layout/ListDetailScreen";
import { WHEREABOUTS_COUNTRIES_QUERY } from "~/stores/rollCalls/rollCallQueries";
import { defineStyles } from "~/theme/defineStyles";
import { CountryList } from "./CountryList";
import { CountryMap } from "./CountryMap";
import { CountryPeople } from "./CountryPeople";

export function Whereabouts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useSelectedId();
  const query = useApiQuery(WHEREABOUTS_COUNTRIES_QUERY);
  const countries = query.data?.items;
  const country = COUNTRY_CODES.includes(selectedId) ? selectedId : null;
  const isMapAboveList = !isWide && !selectedId && countries?.length > 0;

  const map = (
    <CountryMap
      countries={countries}
      selectedCountry={country}
      onSelect={setSelectedId}
    />
  );
  return (
    <ListDetailScreen
      title={t("rollCalls.whereabouts.title")}
      list={
        <>
          {isMapAboveList && map}
          <View style={styles.list}>
            <CountryList
              query={query}
              selectedCountry={country}
              onSelect={setSelectedId}
            />
          </View>
        </>
      }
      detail={
        <View style={styles.panes}>
          {country && (
            <View style={[styles.people, isWide && styles.besideMap]}>
              <CountryPeople
                key={country}
                country={country}
                summary={countries?.find((item) => item.country === country)}
              />
            </View>
          )}
          {(isWide || !country) && map}
        </View>
      }
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  list: { flex: 3 },
  panes: { flex: 1, flexDirection: "row" },
  people: { flex: 4, backgroundColor: colors.card },
  besideMap: {
    maxWidth: 440,
    borderRightColor: colors.hairline,
    borderRightWidth: 1,
  },
}));
