import { reportFormSchema } from "@portolan/rules/schemas/reports.js";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { DRAFT_KEYS } from "~/stores/reports/createReportDraft";

const EMPTY_FIELDS = { category: null, severity: null, description: "" };

/**
 * The report's form, which saves each change to the draft.
 * @param {object|null} position from useDraftPosition
 */
export function useReportForm(position) {
  const { t } = useTranslation();
  const { reports, storage, feedback } = useServices();
  const navigation = useFocusedNavigation();

  const form = useValidatedForm({
    schema: reportFormSchema,
    subject: "reports",
    defaultValues: storage.get(DRAFT_KEYS.fields) ?? EMPTY_FIELDS,
    async onSubmit(values) {
      await reports.draft.submit(values);
      feedback.showMessage(t("reports.form.saved"));
      navigation.popTo("MyReports");
    },
  });
  const { subscribe, clearErrors } = form;

  useEffect(
    () =>
      subscribe({
        name: Object.keys(EMPTY_FIELDS),
        formState: { values: true },
        callback({ type, values: { category, severity, description } }) {
          if (type !== "change") return;
          storage.set(DRAFT_KEYS.fields, { category, severity, description });
        },
      }),
    [subscribe, storage],
  );

  const hasPosition = position !== null;
  useEffect(() => {
    if (hasPosition) clearErrors("position");
  }, [hasPosition, clearErrors]);

  function submitReport() {
    form.setValue("position", position);
    return form.submit();
  }

  async function clearDraft() {
    const isConfirmed = await feedback.confirm({
      title: t("reports.form.clearTitle"),
      message: t("reports.form.clearMessage"),
      confirmLabel: t("common.clear"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset(EMPTY_FIELDS);
    await reports.draft.clear();
  }

  const hasContent = useStore(storage.store, reports.draft.hasContent);
  return { form, hasContent, submitReport, clearDraft };
}
