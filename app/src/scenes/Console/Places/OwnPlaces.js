import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { PagedList } from "~/components/PagedList";
import { PlaceRow } from "~/containers/Places/PlaceRow";
import { useApiPages } from "~/hooks/useApiPages";

const OWN_PLACES_QUERY = { queryKey: ["places", "own"], path: "/places" };

export function OwnPlaces({ onSelect }) {
  const { t, i18n } = useTranslation();
  const getSubtitle = ({ type, address, country }) =>
    [
      t(`places.types.${type}`),
      address,
      country && getCountryName(country, i18n.language),
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <PagedList
      query={useApiPages(OWN_PLACES_QUERY)}
      renderRow={(place) => (
        <PlaceRow
          place={place}
          subtitle={getSubtitle(place)}
          onPress={() => onSelect(place.id)}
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
  );
}
