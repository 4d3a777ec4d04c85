import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { ChipGroup } from "~/components/ChipGroup";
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
    <ScrollView horizontal style={styles.strip}>
      <ChipGroup
        label={t("alerts.yourCountries")}
        options={countries.map((country) => ({
          value: country,
          label: getLabel(country),
        }))}
        value={selectedCountry}
        style={styles.chips}
        onChange={onSelect}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexWrap: "nowrap",
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 4,
  },
});
