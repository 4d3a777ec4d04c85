import { getCountryName } from "@portolan/rules/countries/names.js";
import { ALL_COUNTRIES } from "@portolan/rules/sheets.js";
import { useTranslation } from "react-i18next";

export function useSheetLabels() {
  const { t, i18n } = useTranslation();
  return {
    getCountryLabel: ({ country }) =>
      country === ALL_COUNTRIES
        ? t("sheets.allCountries")
        : getCountryName(country, i18n.language),
    /** Null when the sheet is in the reader's language. */
    getLanguageLabel: ({ locale }) =>
      locale === i18n.language ? null : t(`sheets.onlyIn.${locale}`),
  };
}
