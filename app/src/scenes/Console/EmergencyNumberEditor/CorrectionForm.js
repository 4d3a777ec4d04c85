import { getEmergencyNumbers } from "@portolan/rules/countries/facts.js";
import { getCountryName } from "@portolan/rules/countries/names.js";
import {
  EMERGENCY_SERVICES,
  MAX_NUMBERS_PER_COUNTRY,
} from "@portolan/rules/emergencyCorrections.js";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { ChipGroup } from "~/components/ChipGroup";
import { CountryFlag } from "~/components/CountryFlag";
import { FieldGroup } from "~/components/FieldGroup";
import { FormField } from "~/components/FormField";
import { ListRow } from "~/components/ListRow";
import { SubmitButton } from "~/components/SubmitButton";
import { TextField } from "~/components/TextField";
import { Screen } from "~/layout/Screen";
import { useCorrectionForm } from "./useCorrectionForm";

function NumberFields({ control, index, onRemove }) {
  const { t } = useTranslation();
  const rank = index + 1;
  return (
    <FieldGroup
      title={t("sheets.numbers.entry", { rank })}
      removeLabel={t("sheets.numbers.remove", { rank })}
      onRemove={onRemove}
    >
      <TextField
        control={control}
        name={`numbers.${index}.number`}
        type="phone"
        autoComplete="off"
        label={t("sheets.numbers.number")}
        hint={index === 0 ? t("sheets.numbers.firstHint") : undefined}
      />
      <FormField
        control={control}
        name={`numbers.${index}.service`}
        label={t("sheets.numbers.service")}
        input={ChipGroup}
        options={EMERGENCY_SERVICES.map((value) => ({
          value,
          label: t(`sheets.services.${value}`),
        }))}
      />
    </FieldGroup>
  );
}

export function CorrectionForm({ country, correction }) {
  const { t, i18n } = useTranslation();
  const { form, deletion, numberFields, addNumber, removeNumber } =
    useCorrectionForm(country, correction);
  const bundledNumbers = getEmergencyNumbers(country).join(", ");

  return (
    <Screen
      title={t("sheets.essentials.numbers")}
      footer={
        <SubmitButton
          hasErrorSummary
          form={form}
          label={t("sheets.numbers.save")}
        />
      }
    >
      <Card>
        <ListRow
          leading={<CountryFlag country={country} />}
          title={getCountryName(country, i18n.language)}
          subtitle={
            bundledNumbers
              ? t("sheets.numbers.bundled", { numbers: bundledNumbers })
              : t("sheets.numbers.noBundled")
          }
        />
      </Card>
      {numberFields.map((field, index) => (
        <NumberFields
          key={field.id}
          control={form.control}
          index={index}
          onRemove={numberFields.length > 1 ? () => removeNumber(index) : null}
        />
      ))}
      {numberFields.length < MAX_NUMBERS_PER_COUNTRY && (
        <Button
          variant="outlined"
          icon="plus"
          label={t("sheets.numbers.add")}
          onPress={addNumber}
        />
      )}
      {correction && (
        <Button
          isDestructive
          variant="text"
          label={t("sheets.numbers.reset.action")}
          disabled={deletion.isBusy}
          onPress={deletion.run}
        />
      )}
    </Screen>
  );
}
