import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "~/components/Chip";
import { useAlertInbox } from "~/hooks/useAlertInbox";

/** A chip for each country that counts in the tab's badge, with its share of that count. */
export function CountryShortcuts({ selectedCountry, onSelect }) {
  const { t, i18n } = useTranslation();
  const { countries, unreadItems } = useAlertInbox();
  if (countries.every((country) => country === selectedCountry)) return null;

  function getLabel(country) {
    const label = getCountryName(country, i18n.language);
    const count = unreadItems.filter((item) => item.country === country).length;
    return count > 0 ? t("common.tabWithCount", { label, count }) : label;
  }

  return (
    <View role="radiogroup" aria-label={t("alerts.yourCountries")}>
      <ScrollView horizontal contentContainerStyle={styles.chips}>
        {countries.map((country) => (
          <Chip
            key={country}
            role="radio"
            label={getLabel(country)}
            isSelected={country === selectedCountry}
            onPress={() => onSelect(country)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
});
