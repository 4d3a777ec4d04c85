import { getEmergencyNumbers } from "@portolan/rules/countries/facts.js";
import { emergencyCorrectionSchema } from "@portolan/rules/schemas/emergencyCorrections.js";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";

// The bundled data does not say who answers, so the admin must.
const toEntry = (number = "") => ({ number, service: null });

/** @param {object} [correction] without it, the form starts from the main bundled number */
export function useCorrectionForm(country, correction) {
  const { t } = useTranslation();
  const navigation = useFocusedNavigation();
  const { emergencyNumbers, feedback } = useServices();

  const form = useValidatedForm({
    schema: emergencyCorrectionSchema,
    subject: "sheets",
    defaultValues: {
      numbers: correction?.numbers ?? [
        toEntry(getEmergencyNumbers(country)[0]),
      ],
    },
    async onSubmit(fields) {
      await emergencyNumbers.saveCorrection(country, fields);
      closeEditor(t("sheets.numbers.saved"));
    },
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: "numbers",
  });

  function closeEditor(message) {
    releaseGuard();
    navigation.goBack();
    feedback.showMessage(message);
  }

  const deletion = useConfirmedAction(
    {
      title: t("sheets.numbers.reset.title"),
      message: t("sheets.numbers.reset.message"),
      confirmLabel: t("common.delete"),
    },
    async () => {
      await emergencyNumbers.deleteCorrection(country);
      closeEditor(t("sheets.numbers.reset.done"));
    },
  );

  return {
    form,
    deletion,
    numberFields: fields,
    addNumber: () => append(toEntry()),
    removeNumber: remove,
  };
}
