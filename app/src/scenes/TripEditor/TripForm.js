import { MAX_LEGS_PER_TRIP } from "@portolan/rules/trips.js";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { SubmitButton } from "~/components/SubmitButton";
import { TextField } from "~/components/TextField";
import { Screen } from "~/layout/Screen";
import { LegFields } from "./LegFields";
import { useTripForm } from "./useTripForm";

export function TripForm({ trip }) {
  const { t } = useTranslation();
  const { form, legFields, addLeg, removeLeg } = useTripForm(trip);

  // The invalid leg may be scrolled out of view, so the footer names it.
  const invalidLegIndex = legFields.findIndex(
    (_, index) => form.formState.errors.legs?.[index],
  );
  const errorMessage =
    invalidLegIndex >= 0
      ? t("trips.editor.checkLeg", { number: invalidLegIndex + 1 })
      : form.submitError;

  return (
    <Screen
      title={t(trip ? "trips.editor.editTitle" : "trips.editor.newTitle")}
      footer={
        <SubmitButton
          form={form}
          label={t("trips.editor.save")}
          error={errorMessage}
        />
      }
    >
      <Notice
        tone="neutral"
        icon="eye-outline"
        message={t("trips.editor.visibility")}
      />
      <TextField
        control={form.control}
        name="title"
        label={t("trips.editor.title")}
        placeholder={t("trips.editor.titlePlaceholder")}
      />
      {legFields.map((field, index) => (
        <LegFields
          key={field.id}
          form={form}
          index={index}
          onRemove={legFields.length > 1 ? () => removeLeg(index) : null}
        />
      ))}
      {legFields.length < MAX_LEGS_PER_TRIP && (
        <Button
          variant="outlined"
          icon="plus"
          label={t("trips.editor.addLeg")}
          onPress={addLeg}
        />
      )}
    </Screen>
  );
}
