import {
  ALERT_CATEGORIES,
  ALERT_SEVERITIES,
  getOtherLocale,
} from "@portolan/rules/alerts.js";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ICON_BY_ALERT_SEVERITY } from "~/components/AlertSeverity";
import { Card } from "~/components/Card";
import { ChipGroup } from "~/components/ChipGroup";
import { FormField } from "~/components/FormField";
import { LanguageControl } from "~/components/LanguageControl";
import { SegmentedControl } from "~/components/SegmentedControl";
import { SwitchRow } from "~/components/SwitchRow";
import { TextField } from "~/components/TextField";
import { CountryField } from "~/containers/CountryField";
import { ExpiryField } from "./ExpiryField";

function TranslationFields({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "hasTranslation" });
  const keyPrefix = `alerts.composer.translation.${getOtherLocale(useWatch({ control, name: "locale" }))}`;
  return (
    <>
      <Card>
        <SwitchRow
          icon="translate"
          title={t(`${keyPrefix}.add`)}
          subtitle={t("alerts.composer.translation.hint")}
          value={field.value}
          onChange={field.onChange}
        />
      </Card>
      {field.value && (
        <>
          <TextField
            control={control}
            name="translation.title"
            label={t(`${keyPrefix}.title`)}
          />
          <TextField
            multiline
            control={control}
            name="translation.body"
            label={t(`${keyPrefix}.body`)}
          />
        </>
      )}
    </>
  );
}

export function AlertFields({ control, isCountryFixed }) {
  const { t } = useTranslation();
  const severity = useWatch({ control, name: "severity" });
  return (
    <>
      {!isCountryFixed && (
        <CountryField
          control={control}
          name="country"
          label={t("common.country")}
        />
      )}
      <FormField
        control={control}
        name="category"
        label={t("alerts.composer.category")}
        input={SegmentedControl}
        options={ALERT_CATEGORIES.map((value) => ({
          value,
          label: t(`alerts.category.${value}`),
        }))}
      />
      <FormField
        control={control}
        name="severity"
        label={t("alerts.composer.severity")}
        hint={t(`alerts.composer.severityHint.${severity}`)}
        input={ChipGroup}
        options={ALERT_SEVERITIES.map((value) => ({
          value,
          label: t(`alerts.severity.${value}`),
          icon: ICON_BY_ALERT_SEVERITY[value],
        }))}
      />
      <TextField
        control={control}
        name="title"
        label={t("alerts.composer.title")}
      />
      <TextField
        multiline
        control={control}
        name="body"
        label={t("alerts.composer.body")}
        hint={t("alerts.composer.bodyHint")}
      />
      <FormField
        control={control}
        name="locale"
        label={t("alerts.composer.locale")}
        input={LanguageControl}
      />
      <TranslationFields control={control} />
      <ExpiryField control={control} />
    </>
  );
}
