import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { Dialog } from "~/components/Dialog";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useFormat } from "~/i18n/useFormat";
import { APPEARANCE_BY_PLACE_TYPE, getPlaceTitle } from "./placeAppearance";
import { PlaceDetails } from "./PlaceDetails";
import { PlaceRow } from "./PlaceRow";
import { usePlaceKindFormatter } from "./usePlaceKindFormatter";

/**
 * A card of the nearest places of each type. A row opens the place in a dialog.
 * @param {{items: object[], missingTypes: string[], town?: string}} props.area nearest first
 */
export function PlacesByType({ area, types, countPerType }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const formatPlaceKind = usePlaceKindFormatter();
  const [selectedPlace, setSelectedPlace] = useState(null);

  function renderRows(type) {
    const places = area.items.filter((place) => place.type === type);
    const isMissing = area.missingTypes.includes(type);
    return [
      (isMissing || places.length === 0) && (
        <ListRow
          key={type}
          leading={
            <IconTile
              icon={APPEARANCE_BY_PLACE_TYPE[type].icon}
              tone="neutral"
            />
          }
          title={t(`places.typesPlural.${type}`)}
          subtitle={t(isMissing ? "places.notLoaded" : "places.noneNearby")}
        />
      ),
      ...places
        .slice(0, countPerType)
        .map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            onPress={() => setSelectedPlace(place)}
          />
        )),
    ];
  }

  return (
    <>
      <Card>{types.flatMap(renderRows)}</Card>
      {selectedPlace && (
        <Dialog
          title={getPlaceTitle(selectedPlace)}
          dismissLabel={t("common.close")}
          onDismiss={() => setSelectedPlace(null)}
        >
          <Text color="muted">{formatPlaceKind(selectedPlace)}</Text>
          <PlaceDetails
            place={selectedPlace}
            distanceLabel={t(
              `places.distance.${area.town ? "town" : "position"}`,
              {
                distance: formatDistance(selectedPlace.distanceM),
                town: area.town,
              },
            )}
          />
        </Dialog>
      )}
    </>
  );
}
