import { getCountryFlag } from "@portolan/rules/countries/names.js";
import { Text } from "./Text";

/** A decorative flag: show the country's name beside it. */
export function CountryFlag({ country, size = 24 }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.25 }}
    >
      {getCountryFlag(country)}
    </Text>
  );
}
