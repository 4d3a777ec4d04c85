import { formatCoordinates } from "@portolan/rules/geometry.js";
import { parseCoordinates } from "@portolan/rules/parseCoordinates.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { TextField } from "~/components/TextField";
import { Map } from "~/containers/Map/Map";
import { APPEARANCE_BY_PLACE_TYPE } from "~/containers/Places/placeAppearance";
import { describePosition } from "~/geography/describePosition";
import { useVicinityFormatter } from "~/hooks/useVicinityFormatter";

/** Coordinates and their pin on a map; changing either moves the other. */
export function PositionFields({ form: { control, setValue }, type }) {
  const { t } = useTranslation();
  const formatVicinity = useVicinityFormatter();
  const position = parseCoordinates(useWatch({ control, name: "coordinates" }));
  // Typing moves the map to the pin; a tap leaves the map where it is.
  const [keystrokeCount, setKeystrokeCount] = useState(0);

  const movePin = (target) =>
    setValue("coordinates", formatCoordinates(target), {
      shouldDirty: true,
      shouldValidate: true,
    });

  const pin = position && {
    ...position,
    ...APPEARANCE_BY_PLACE_TYPE[type],
    id: "pin",
    name: t("places.editor.position"),
  };
  return (
    <>
      <TextField
        control={control}
        name="coordinates"
        label={t("places.editor.coordinates")}
        placeholder={t("places.editor.coordinatesPlaceholder")}
        hint={t("places.editor.positionHint")}
        autoCorrect={false}
        // The decimal keypad has no minus sign.
        keyboardType="numbers-and-punctuation"
        onChange={() => setKeystrokeCount((count) => count + 1)}
      />
      <Card>
        <Map
          markers={pin ? [pin] : []}
          fitKey={keystrokeCount}
          style={styles.map}
          onMapPress={movePin}
        />
        {/* Reveals swapped coordinates or a missing sign. */}
        {position && (
          <ListRow
            role="status"
            icon="map-marker"
            title={formatVicinity(describePosition(position))}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ map: { aspectRatio: 4 / 3 } });
