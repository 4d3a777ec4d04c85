import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field } from "~/components/Field";
import { AlertCard } from "~/containers/AlertCard";
import { toAlertInput } from "./formValues";

/** The alert as its readers will see it, in each of its languages. */
export function AlertPreview({ control }) {
  const { t } = useTranslation();
  const alert = toAlertInput(useWatch({ control }));
  const versions = [alert, alert.translation].filter(Boolean);

  return (
    <Field label={t("common.preview")}>
      <View testID="alert-preview" style={styles.cards}>
        {versions.map(({ locale, title, body }) => (
          <AlertCard
            key={locale}
            locale={locale}
            alert={{
              ...alert,
              title:
                title.trim() || t("alerts.composer.title", { lng: locale }),
              body:
                body.trim() ||
                t("alerts.composer.emptyPreview", { lng: locale }),
            }}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ cards: { gap: 12 } });
