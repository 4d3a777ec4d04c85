import { useTranslation } from "react-i18next";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useFormat } from "~/i18n/useFormat";
import { APPEARANCE_BY_PLACE_TYPE, getPlaceTitle } from "./placeAppearance";
import { usePlaceKindFormatter } from "./usePlaceKindFormatter";

/** Other props go to ListRow. */
export function PlaceRow({ place, ...props }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const kind = usePlaceKindFormatter()(place);
  return (
    <ListRow
      leading={<IconTile {...APPEARANCE_BY_PLACE_TYPE[place.type]} />}
      title={getPlaceTitle(place)}
      subtitle={place.isOwn ? `${kind} · ${t("places.ownSource")}` : kind}
      maxLines={2}
      trailing={
        place.distanceM === null ? undefined : (
          <Text variant="label" color="muted">
            {formatDistance(place.distanceM)}
          </Text>
        )
      }
      {...props}
    />
  );
}
