import {
  ALL_COUNTRIES,
  SHEET_KINDS,
  SHEET_PHASES,
} from "@portolan/rules/sheets.js";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { ChipGroup } from "~/components/ChipGroup";
import { FormField } from "~/components/FormField";
import { SegmentedControl } from "~/components/SegmentedControl";
import { CountrySelect } from "~/containers/CountrySelect";
import { ICON_BY_SHEET_KIND } from "~/containers/Sheets/icons";

/** Chooses one country, or ALL_COUNTRIES. */
function ScopeInput({ label, value, isInvalid, onChange }) {
  const { t } = useTranslation();
  const isGeneral = value === ALL_COUNTRIES;
  return (
    <>
      <SegmentedControl
        label={label}
        options={[
          { value: false, label: t("sheets.editor.oneCountry") },
          { value: true, label: t("sheets.allCountries") },
        ]}
        value={isGeneral}
        onChange={(isNowGeneral) => {
          if (isNowGeneral !== isGeneral)
            onChange(isNowGeneral ? ALL_COUNTRIES : null);
        }}
      />
      {!isGeneral && (
        <CountrySelect
          label={t("common.country")}
          value={value}
          isInvalid={isInvalid}
          onChange={onChange}
        />
      )}
    </>
  );
}

/** Where and when travellers see the sheet. */
export function AudienceFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card isPadded>
      <FormField
        control={control}
        name="country"
        label={t("sheets.editor.scope")}
        input={ScopeInput}
      />
      <FormField
        control={control}
        name="kind"
        label={t("sheets.editor.kind")}
        input={ChipGroup}
        options={SHEET_KINDS.map((value) => ({
          value,
          label: t(`sheets.kinds.${value}`),
          icon: ICON_BY_SHEET_KIND[value],
        }))}
      />
      <FormField
        control={control}
        name="phase"
        label={t("sheets.editor.phase")}
        input={SegmentedControl}
        options={SHEET_PHASES.map((value) => ({
          value,
          label: t(`sheets.phases.${value}`),
        }))}
      />
    </Card>
  );
}
