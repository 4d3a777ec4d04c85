import { getCountryName } from "@portolan/rules/countries/names.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { PagedList } from "~/components/PagedList";
import { PlaceRow } from "~/containers/Places/PlaceRow";
import { useApiPages } from "~/hooks/useApiPages";

const OWN_PLACES_QUERY = { queryKey: ["places", "own"], path: "/places" };

export function OwnPlaces() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const query = useApiPages(OWN_PLACES_QUERY);
  const openEditor = (id) => navigation.navigate("PlaceEditor", { id });
  const getSubtitle = ({ type, address, country }) =>
    [
      t(`places.types.${type}`),
      address,
      country && getCountryName(country, i18n.language),
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <>
      <Button
        variant="outlined"
        icon="plus"
        label={t("places.admin.add")}
        onPress={() => openEditor()}
      />
      <Card style={styles.list}>
        <PagedList
          query={query}
          renderRow={(place) => (
            <PlaceRow
              place={place}
              subtitle={getSubtitle(place)}
              onPress={() => openEditor(place.id)}
            />
          )}
          emptyState={
            <EmptyState
              icon="map-marker-plus-outline"
              title={t("places.admin.own.empty")}
              message={t("places.admin.own.emptyHint")}
            />
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
