import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { SegmentedControl } from "~/components/SegmentedControl";
import { Text } from "~/components/Text";
import { Screen } from "~/layout/Screen";
import { Coverage } from "./Coverage";
import { OwnPlaces } from "./OwnPlaces";

const SECTIONS = ["own", "coverage"];

export function Places() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState("own");
  const openEditor = (id) => navigation.navigate("PlaceEditor", { id });

  return (
    <Screen
      layout="column"
      title={t("places.admin.title")}
      footer={
        section === "own" && (
          <Button
            icon="plus"
            label={t("places.admin.add")}
            onPress={() => openEditor()}
          />
        )
      }
    >
      <View style={styles.header}>
        <SegmentedControl
          label={t("places.admin.title")}
          options={SECTIONS.map((value) => ({
            value,
            label: t(`places.admin.${value}.title`),
          }))}
          value={section}
          onChange={setSection}
        />
        <Text variant="caption">{t(`places.admin.${section}.hint`)}</Text>
      </View>
      {section === "own" ? <OwnPlaces onSelect={openEditor} /> : <Coverage />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, padding: 16 } });
