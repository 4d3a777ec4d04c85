import {
  getCountryFlag,
  getCountryName,
} from "@portolan/rules/countries/names.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SelectBox } from "~/components/SelectBox";
import { CountryPicker } from "./CountryPicker";

/** A box that shows the country `value` and opens the picker. In a form, use CountryField. */
export function CountrySelect({ label, value, onChange, ...props }) {
  const { t, i18n } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const placeholder = t("map.countries.choose");
  const name = value ? getCountryName(value, i18n.language) : null;
  return (
    <>
      <SelectBox
        aria-label={`${label}, ${name ?? placeholder}`}
        value={name && `${getCountryFlag(value)}  ${name}`}
        placeholder={placeholder}
        onPress={() => setIsPickerVisible(true)}
        {...props}
      />
      {isPickerVisible && (
        <CountryPicker
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
