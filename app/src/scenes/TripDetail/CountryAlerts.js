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
import { useIsLargeText } from "~/components/useIsLargeText";
import { NewestAlertsCard } from "~/containers/NewestAlertsCard";
import { NotificationNotice } from "~/containers/NotificationNotice";
import { TABS_ROUTE } from "~/navigation/linking";
import { TOUCH_SIZE } from "~/theme/metrics";

/** A section with the newest alerts of each of `countries`. */
export function CountryAlerts({ countries }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const linkLabel = (
    <Text variant="strong" color="link">
      {t("common.seeAll")}
    </Text>
  );
  return (
    <>
      <SectionTitle title={t("alerts.current")} />
      <NotificationNotice message={t("alerts.notification.off")} />
      {countries.map((country) => (
        <NewestAlertsCard
          key={country}
          country={country}
          header={
            <ListRow
              title={`${getCountryFlag(country)} ${getCountryName(country, i18n.language)}`}
              trailing={isLargeText ? undefined : linkLabel}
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
