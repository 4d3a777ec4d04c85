import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SegmentedControl } from "~/components/SegmentedControl";
import { Text } from "~/components/Text";
import { Screen } from "~/layout/Screen";
import { Coverage } from "./Coverage";
import { OwnPlaces } from "./OwnPlaces";

const SECTIONS = ["own", "coverage"];

export function Places() {
  const { t } = useTranslation();
  const [section, setSection] = useState("own");

  return (
    <Screen layout="column" title={t("places.admin.title")}>
      <View style={styles.page}>
        <SegmentedControl
          label={t("places.admin.title")}
          options={SECTIONS.map((value) => ({
            value,
            label: t(`places.admin.${value}.title`),
          }))}
          value={section}
          onChange={setSection}
        />
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {t(`places.admin.${section}.hint`)}
        </Text>
        {section === "own" ? <OwnPlaces /> : <Coverage />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, gap: 12, padding: 16 } });
