import { useTranslation } from "react-i18next";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useIsLargeText } from "~/components/useIsLargeText";
import { useFormat } from "~/i18n/useFormat";
import { APPEARANCE_BY_PLACE_TYPE, getPlaceTitle } from "./placeAppearance";
import { usePlaceKindFormatter } from "./usePlaceKindFormatter";

/** Other props go to ListRow. */
export function PlaceRow({ place, ...props }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const formatPlaceKind = usePlaceKindFormatter();
  const isLargeText = useIsLargeText();
  const distance =
    place.distanceM === null ? undefined : formatDistance(place.distanceM);
  const subtitleParts = [
    isLargeText && distance,
    formatPlaceKind(place),
    place.isOwn && t("places.ownSource"),
  ];

  return (
    <ListRow
      leading={<IconTile {...APPEARANCE_BY_PLACE_TYPE[place.type]} />}
      title={getPlaceTitle(place)}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      maxLines={isLargeText ? undefined : 2}
      trailing={
        distance &&
        !isLargeText && (
          <Text variant="label" color="muted">
            {distance}
          </Text>
        )
      }
      {...props}
    />
  );
}
