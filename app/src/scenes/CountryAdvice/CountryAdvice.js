import { COUNTRY_CODES } from "@portolan/rules/fields.js";
import { useTranslation } from "react-i18next";
import { CountrySelect } from "~/containers/CountrySelect";
import { EssentialsCard } from "~/containers/EssentialsCard";
import { SheetList } from "~/containers/Sheets/SheetList";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { Screen } from "~/layout/Screen";

/** Any country's essentials and sheets, with no trip needed. */
export function CountryAdvice({ route, navigation }) {
  const { t } = useTranslation();
  const currentCountry = useCurrentCountry().country;
  const country = COUNTRY_CODES.find((code) => code === route.params.country);

  return (
    <Screen title={t("home.advice")}>
      <CountrySelect
        label={t("common.country")}
        value={country}
        onChange={(code) => navigation.setParams({ country: code })}
      />
      {country && (
        <>
          <EssentialsCard country={country} />
          <SheetList
            countries={[country]}
            leadingPhase={country === currentCountry ? "during" : "before"}
          />
        </>
      )}
    </Screen>
  );
}
