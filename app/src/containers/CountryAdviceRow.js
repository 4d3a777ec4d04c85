import { getCountryName } from "@portolan/rules/countries/names.js";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/ListRow";
import { useServices } from "~/hooks/useServices";

/** A Card row that opens `country`'s advice, which it also stores for offline use. */
export function CountryAdviceRow({ country }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { sheets } = useServices();

  useEffect(() => {
    sheets.prefetchCountry(country);
  }, [sheets, country]);

  return (
    <ListRow
      icon="book-open-variant"
      title={t("home.advice")}
      subtitle={getCountryName(country, i18n.language)}
      onPress={() => navigation.navigate("CountryAdvice", { country })}
    />
  );
}
