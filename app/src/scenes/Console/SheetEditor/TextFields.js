import { getOtherLocale } from "@portolan/rules/alerts.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "~/components/Button";
import { Field } from "~/components/Field";
import { FieldGroup } from "~/components/FieldGroup";
import { FormField } from "~/components/FormField";
import { LanguageControl } from "~/components/LanguageControl";
import { TextField } from "~/components/TextField";
import { useServices } from "~/hooks/useServices";

function TitleAndBody({ control, namePrefix = "" }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={`${namePrefix}title`}
        label={t("sheets.editor.title")}
      />
      <TextField
        multiline
        control={control}
        name={`${namePrefix}bodyMarkdown`}
        label={t("sheets.editor.body")}
        hint={t("sheets.editor.bodyHint")}
        inputStyle={styles.body}
      />
    </>
  );
}

/** The sheet's text, and its optional translation. */
export function TextFields({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const [locale, translation] = useWatch({
    control,
    name: ["locale", "translation"],
  });
  const otherLocale = getOtherLocale(locale);
  const setTranslation = (value) =>
    setValue("translation", value, { shouldDirty: true });

  async function removeTranslation() {
    const isEmpty = !translation.title && !translation.bodyMarkdown;
    const canRemove =
      isEmpty ||
      (await feedback.confirm({
        title: t("sheets.editor.removeTranslation"),
        message: t("sheets.editor.translationHint"),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      }));
    if (canRemove) setTranslation(null);
  }

  return (
    <>
      <FieldGroup
        title={t(
          translation ? `common.languages.${locale}` : "sheets.editor.content",
        )}
      >
        {!translation && (
          <FormField
            control={control}
            name="locale"
            label={t("sheets.editor.language")}
            input={LanguageControl}
          />
        )}
        <TitleAndBody control={control} />
      </FieldGroup>
      {translation ? (
        <FieldGroup
          title={t(`common.languages.${otherLocale}`)}
          removeLabel={t("sheets.editor.removeTranslation")}
          onRemove={removeTranslation}
        >
          <TitleAndBody control={control} namePrefix="translation." />
        </FieldGroup>
      ) : (
        <Field hint={t("sheets.editor.translationHint")}>
          <Button
            variant="outlined"
            icon="translate"
            label={t(`sheets.editor.addTranslation.${otherLocale}`)}
            onPress={() =>
              setTranslation({
                locale: otherLocale,
                title: "",
                bodyMarkdown: "",
              })
            }
          />
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 220 } });
