import { countrySchema } from "@portolan/rules/fields.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { CountryPicker } from "~/containers/CountryPicker";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { useUser } from "~/hooks/useUser";
import { Screen } from "~/layout/Screen";
import { AlertList } from "./AlertList";
import { CountryCard } from "./CountryCard";
import { CountryShortcuts } from "./CountryShortcuts";

export function Alerts({ route, navigation }) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const currentCountry = useCurrentCountry().country;
  const firstFollowedCountry = useUser()?.followedCountries[0];
  const chosenCountry = countrySchema.safeParse(route.params?.country).data;
  const country = chosenCountry ?? currentCountry ?? firstFollowedCountry;
  const openPicker = () => setIsPickerVisible(true);

  const selectCountry = (code) => navigation.setParams({ country: code });

  return (
    <Screen title={t("alerts.tab")} layout={country ? "column" : "scroll"}>
      {country ? (
        <>
          <CountryShortcuts
            selectedCountry={country}
            onSelect={selectCountry}
          />
          <AlertList
            key={country}
            country={country}
            header={
              <CountryCard country={country} onChangeCountry={openPicker} />
            }
          />
        </>
      ) : (
        <EmptyState
          icon="earth"
          title={t("alerts.noCountry.title")}
          message={t("alerts.noCountry.message")}
          action={{ label: t("map.countries.choose"), onPress: openPicker }}
        />
      )}
      {isPickerVisible && (
        <CountryPicker
          value={country}
          onSelect={selectCountry}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </Screen>
  );
}
