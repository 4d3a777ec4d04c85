import { useTranslation } from "react-i18next";
import { createFormat } from "./createFormat";

const formatByLanguage = {};

/** The formatters of createFormat, in the current language. */
export function useFormat() {
  const { i18n } = useTranslation();
  const { language } = i18n;
  formatByLanguage[language] ??= createFormat({
    t: i18n.getFixedT(language),
    language,
  });
  return formatByLanguage[language];
}
