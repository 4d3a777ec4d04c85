import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { FieldGroup } from "~/components/FieldGroup";
import { Row } from "~/components/Row";
import { TextField } from "~/components/TextField";
import { CountryField } from "~/containers/CountryField";
import { DateField } from "~/containers/DateField";
import { TownSuggestions } from "./TownSuggestions";

const MIN_DATE_WIDTH = 156;

export function LegFields({ form: { control, setValue }, index, onRemove }) {
  const { t } = useTranslation();
  const name = `legs.${index}`;
  const leg = useWatch({ control, name });
  const number = index + 1;
  const { fontScale } = useWindowDimensions();
  const dateStyle = [styles.date, { flexBasis: MIN_DATE_WIDTH * fontScale }];

  return (
    <FieldGroup
      title={t("trips.editor.leg", { number })}
      removeLabel={t("trips.editor.removeLeg", { number })}
      onRemove={onRemove}
    >
      <CountryField
        control={control}
        name={`${name}.country`}
        label={t("common.country")}
      />
      <TextField
        control={control}
        name={`${name}.city`}
        label={t("trips.editor.city")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {leg.country && (
        <TownSuggestions
          country={leg.country}
          text={leg.city}
          onSelect={(city) =>
            setValue(`${name}.city`, city, { shouldDirty: true })
          }
        />
      )}
      <Row style={styles.dates}>
        <DateField
          control={control}
          name={`${name}.startDate`}
          label={t("trips.editor.startDate")}
          style={dateStyle}
        />
        <DateField
          control={control}
          name={`${name}.endDate`}
          label={t("trips.editor.endDate")}
          initialDate={leg.startDate}
          style={dateStyle}
        />
      </Row>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: "flex-start", rowGap: 12 },
  date: { flexGrow: 1, flexShrink: 1 },
});
