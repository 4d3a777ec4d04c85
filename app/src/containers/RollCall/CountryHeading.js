import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CountryFlag } from "~/components/CountryFlag";
import { Text } from "~/components/Text";

export function CountryHeading({ country, subtitle, trailing }) {
  const { i18n } = useTranslation();
  return (
    <View style={styles.heading}>
      <CountryFlag country={country} size={36} />
      <View style={styles.titles}>
        <Text variant="title" role="heading" aria-level={2}>
          {getCountryName(country, i18n.language)}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
});
