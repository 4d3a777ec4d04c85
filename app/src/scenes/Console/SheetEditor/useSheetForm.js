import { sheetSchema } from "@portolan/rules/schemas/sheets.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDiscardGuard } from "~/hooks/useDiscardGuard";
import { useFocusedNavigation } from "~/hooks/useFocusedNavigation";
import { useServices } from "~/hooks/useServices";
import { useValidatedForm } from "~/hooks/useValidatedForm";
import { TABS_ROUTE } from "~/navigation/linking";

const EMPTY_SHEET = {
  country: null,
  kind: null,
  phase: "before",
  title: "",
  bodyMarkdown: "",
  translation: null,
};

/** @param {object} [sheet] the sheet to edit; without it the form creates one */
export function useSheetForm(sheet) {
  const { t, i18n } = useTranslation();
  const navigation = useFocusedNavigation();
  const { sheets, feedback, platform } = useServices();
  const [sheetId] = useState(() => sheet?.id ?? platform.createId());

  const form = useValidatedForm({
    schema: sheetSchema,
    defaultValues: sheet
      ? sheetSchema.parse(sheet)
      : { ...EMPTY_SHEET, locale: i18n.language },
    async onSubmit(fields) {
      await sheets.saveSheet(sheetId, fields);
      releaseGuard();
      navigation.popTo(TABS_ROUTE, {
        screen: "Advice",
        params: { id: sheetId },
      });
      feedback.showMessage(t("sheets.editor.saved"));
    },
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  return form;
}
