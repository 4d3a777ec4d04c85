import { isInEuropeanUnion } from "@rapideditor/country-coder";
import libphonenumber from "google-libphonenumber";

// Field numbers in libphonenumber's phonemetadata.proto.
const EMERGENCY_FIELD = 27;
const PATTERN_FIELD = 2;

// Longer matches are the subscriber lines of single stations.
const SHORT_NUMBERS = [2, 3, 4, 5].flatMap((length) =>
  Array.from({ length: 10 ** length }, (_, index) =>
    String(index).padStart(length, "0"),
  ),
);

// The Nigerian Communications Commission's national number.
const MISSING_NUMBERS_BY_COUNTRY = { NG: ["112"] };

// Outside the EU, 112 is often a mobile-only alias of the national number.
const GENERAL_NUMBERS = ["911", "999", "000", "112"];
const EU_GENERAL_NUMBERS = ["112"];
const GENERAL_NUMBERS_BY_COUNTRY = { BR: ["190"] };

const listGeneralNumbers = (code) =>
  GENERAL_NUMBERS_BY_COUNTRY[code] ??
  (isInEuropeanUnion(code) ? EU_GENERAL_NUMBERS : GENERAL_NUMBERS);

function expandPattern(pattern) {
  // `\d` marks a reserved range, most of which is not in service.
  const regExp = new RegExp(`^(?:${pattern.replaceAll("\\d", "[]")})$`);
  return SHORT_NUMBERS.filter((number) => regExp.test(number));
}

/** Expands libphonenumber's emergency pattern for a country, general numbers first. */
export function listEmergencyNumbers(code) {
  const metadata = libphonenumber.shortnumbermetadata.countryToMetadata[code];
  const pattern = metadata?.[EMERGENCY_FIELD]?.[PATTERN_FIELD];
  const numbers = [
    ...(MISSING_NUMBERS_BY_COUNTRY[code] ?? []),
    ...(pattern ? expandPattern(pattern) : []),
  ];
  const generalNumbers = listGeneralNumbers(code).filter((number) =>
    numbers.includes(number),
  );
  return [...new Set([...generalNumbers, ...numbers])];
}
