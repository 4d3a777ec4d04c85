import { ownPlaceSchema } from "@portolan/rules/places.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "~/components/Card";
import { Field } from "~/components/Field";
import { TextField } from "~/components/TextField";
import { Map } from "~/containers/Map/Map";
import { APPEARANCE_BY_PLACE_TYPE } from "~/containers/Places/placeAppearance";

const COORDINATE_NAMES = ["lat", "lng"];
const positionSchema = ownPlaceSchema.pick({ lat: true, lng: true });

/** A pin on a map and its two coordinates; changing either moves the other. */
export function PositionFields({ form: { control, setValue }, type }) {
  const { t } = useTranslation();
  const [lat, lng] = useWatch({ control, name: COORDINATE_NAMES });
  const position = positionSchema.safeParse({ lat, lng }).data;
  // Typing moves the map to the pin; a tap leaves the map where it is.
  const [keystrokeCount, setKeystrokeCount] = useState(0);

  function movePin(target) {
    for (const name of COORDINATE_NAMES) {
      setValue(name, target[name].toFixed(5), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  const pin = position && {
    ...position,
    ...APPEARANCE_BY_PLACE_TYPE[type],
    id: "pin",
    name: t("places.editor.position"),
  };
  return (
    <>
      <Field
        label={t("places.editor.position")}
        hint={t("places.editor.positionHint")}
      >
        <Card>
          <Map
            markers={pin ? [pin] : []}
            fitKey={keystrokeCount}
            style={styles.map}
            onMapPress={movePin}
          />
        </Card>
      </Field>
      <View style={styles.coordinates}>
        {COORDINATE_NAMES.map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`places.editor.${name}`)}
            // The decimal keypad has no minus sign.
            keyboardType="numbers-and-punctuation"
            style={styles.coordinate}
            onChange={() => setKeystrokeCount((count) => count + 1)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
  coordinates: { flexDirection: "row", gap: 12 },
  coordinate: { flex: 1 },
});
