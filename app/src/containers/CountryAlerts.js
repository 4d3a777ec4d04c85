import {
  getCountryFlag,
  getCountryName,
} from "@portolan/rules/countries/names.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { TABS_ROUTE } from "~/navigation/linking";
import { TOUCH_SIZE } from "~/theme/metrics";
import { NewestAlertsCard } from "./NewestAlertsCard";

/** A section, for a stack screen, with the newest alerts of each of `countries`. */
export function CountryAlerts({ countries }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={t("alerts.current")} />
      {countries.map((country) => (
        <NewestAlertsCard
          key={country}
          country={country}
          header={
            <ListRow
              title={`${getCountryFlag(country)} ${getCountryName(country, i18n.language)}`}
              trailing={
                <Text variant="strong" color="link">
                  {t("common.seeAll")}
                </Text>
              }
              style={styles.header}
              onPress={() =>
                navigation.popTo(TABS_ROUTE, {
                  screen: "Alerts",
                  params: { country },
                })
              }
            />
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ header: { minHeight: TOUCH_SIZE } });
