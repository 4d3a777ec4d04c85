import { LOCALES } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "./SegmentedControl";

/** A SegmentedControl of the app's languages. */
export function LanguageControl(props) {
  const { t } = useTranslation();
  const options = LOCALES.map((value) => ({
    value,
    label: t(`common.languages.${value}`),
  }));
  return <SegmentedControl options={options} {...props} />;
}
