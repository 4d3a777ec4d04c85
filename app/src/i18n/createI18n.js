import { LOCALES } from "@portolan/rules/accounts.js";
import { createInstance } from "i18next";
import { clearDateFormatters } from "./createFormat";
import { en } from "./en";
import { fr } from "./fr";

/** Creates the i18next instance, in the device's language until a user signs in. */
export function createI18n({ platform, events }) {
  events.on("foreground", clearDateFormatters);
  const i18n = createInstance();
  i18n.on("languageChanged", (language) =>
    platform.setDocumentLanguage?.(language),
  );
  i18n.init({
    lng:
      platform
        .getDeviceLanguages()
        .find((language) => LOCALES.includes(language)) ?? "en",
    fallbackLng: "en",
    resources: { en: { translation: en }, fr: { translation: fr } },
    // React Native draws strings as text, never as markup.
    interpolation: { escapeValue: false },
    initAsync: false,
    saveMissing: true,
    missingKeyHandler: (languages, namespace, key) =>
      console.error(`Missing translation key ${key}`),
  });
  return i18n;
}
