import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "~/components/ChipGroup";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { useSavedAreas } from "~/hooks/useSavedAreas";
import { LastUpdated } from "./LastUpdated";
import { PlacesByType } from "./Places/PlacesByType";

const TYPES_BY_URGENCY = ["hospital", "police", "embassy", "airport"];

/**
 * The places saved for offline use, under a title. Shows nothing when none are saved.
 * @param {string} [props.preferredTown] the town to show at first, when it is saved
 */
export function SavedPlaces({ types = TYPES_BY_URGENCY, preferredTown }) {
  const { t } = useTranslation();
  const areas = useSavedAreas();
  const [selectedKey, setSelectedKey] = useState(null);
  if (areas.length === 0) return null;

  const area =
    areas.find(({ key }) => key === selectedKey) ??
    areas.find(({ town }) => town === preferredTown) ??
    areas[0];
  const options = areas.map(({ key, town }) => ({
    value: key,
    label: town ?? t("places.saved.lastPosition"),
  }));
  return (
    <>
      <SectionTitle title={t("places.saved.title")} />
      {areas.length > 1 && (
        <ChipGroup
          label={t("places.saved.title")}
          options={options}
          value={area.key}
          onChange={setSelectedKey}
        />
      )}
      {Boolean(area.town) && (
        <Text variant="caption">
          {t("places.saved.fromTown", { town: area.town })}
        </Text>
      )}
      <PlacesByType area={area} types={types} countPerType={3} />
      <LastUpdated fetchedAt={area.fetchedAt} />
    </>
  );
}
