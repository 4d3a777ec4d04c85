import { getOtherLocale } from "@portolan/rules/alerts.js";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { TextField } from "~/components/TextField";
import { CountryField } from "~/containers/CountryField";

export function RollCallFields({ control }) {
  const { t, i18n } = useTranslation();
  const otherLocale = getOtherLocale(i18n.language);
  const { dirtyFields } = useFormState({ control });
  const isTranslationOutdated =
    dirtyFields.message && !dirtyFields.translations?.[otherLocale];
  return (
    <>
      <CountryField
        control={control}
        name="country"
        label={t("rollCalls.composer.country")}
      />
      <TextField
        multiline
        control={control}
        name="message"
        label={t(`rollCalls.composer.message.${i18n.language}`)}
      />
      <TextField
        multiline
        control={control}
        name={`translations.${otherLocale}`}
        label={t(`rollCalls.composer.message.${otherLocale}`)}
        hint={t("rollCalls.composer.translationHint")}
      />
      {isTranslationOutdated && (
        <Notice message={t(`rollCalls.composer.outdated.${otherLocale}`)} />
      )}
    </>
  );
}
