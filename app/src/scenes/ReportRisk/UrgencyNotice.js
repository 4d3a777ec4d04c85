import { isSevereReport } from "@portolan/rules/reports.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { useHelpAction } from "~/hooks/useHelpAction";

/** Warns the author of a severe or medical report that it does not reach an operator. */
export function UrgencyNotice({ control }) {
  const { t } = useTranslation();
  const helpAction = useHelpAction();
  const [category, severity] = useWatch({
    control,
    name: ["category", "severity"],
  });
  if (category !== "medical" && !isSevereReport({ severity })) return null;

  return (
    <Notice
      title={t("reports.form.urgentTitle")}
      message={t("reports.form.urgentMessage")}
      action={{ label: helpAction.label, onPress: helpAction.onPress }}
    />
  );
}
