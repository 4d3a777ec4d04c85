import { createRequire } from "node:module";
import { feature } from "@rapideditor/country-coder";

const require = createRequire(import.meta.url);

// CLDR's full names for these are administrative ("Hong Kong SAR China").
const SHORT_NAME_CODES = ["HK", "MO"];

const COMMON_ALIASES = {
  AE: ["UAE", "EAU"],
  GB: ["Great Britain", "Grande-Bretagne"],
  VA: ["Vatican", "Holy See"],
};

function readNames(code, locale) {
  const file = require(`cldr-localenames-full/main/${locale}/territories.json`);
  const { territories } = file.main[locale].localeDisplayNames;
  const key = SHORT_NAME_CODES.includes(code) ? `${code}-alt-short` : code;
  return {
    name: territories[key],
    variants: Object.entries(territories)
      .filter(([variantKey]) => variantKey.startsWith(`${code}-alt-`))
      .map(([, variant]) => variant),
  };
}

/** A country's display names, and the other spellings that a search accepts. */
export function getCountryNames(code) {
  const english = readNames(code, "en");
  const french = readNames(code, "fr");
  const { nameEn, iso1A3 } = feature(code).properties;
  const aliases = [
    ...english.variants,
    ...french.variants,
    nameEn,
    nameEn.replace("St.", "Saint"),
    iso1A3,
    ...(COMMON_ALIASES[code] ?? []),
  ];
  return {
    en: english.name,
    fr: french.name,
    aliases: [...new Set(aliases)].filter(
      (alias) => alias !== english.name && alias !== french.name,
    ),
  };
}
