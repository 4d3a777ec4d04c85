import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { SubmitButton } from "~/components/SubmitButton";
import { PreviewPanes } from "~/layout/PreviewPanes";
import { Screen } from "~/layout/Screen";
import { AlertFields } from "./AlertFields";
import { AlertPreview } from "./AlertPreview";
import { useAlertForm } from "./useAlertForm";

/**
 * @param {"publication"|"correction"} props.mode
 * @param {object} props.draft any of an alert's fields
 * @param {string} [props.notice] shown above the fields
 */
export function AlertForm({ mode, draft, notice }) {
  const { t } = useTranslation();
  const form = useAlertForm(mode, draft);
  const reachText =
    mode === "correction" ? t("alerts.correction.reach") : form.reachText;
  const preview = (
    <>
      <AlertPreview control={form.control} />
      <Notice tone="info" icon="account-multiple-outline" message={reachText} />
    </>
  );

  return (
    <Screen
      title={t(`alerts.${mode}.title`)}
      layout="full"
      footer={
        <SubmitButton
          hasErrorSummary
          form={form}
          icon="bullhorn"
          label={t(`alerts.${mode}.submit`)}
        />
      }
    >
      <PreviewPanes preview={preview}>
        {notice && <Notice tone="info" message={notice} />}
        <AlertFields
          control={form.control}
          isCountryFixed={mode === "correction"}
        />
      </PreviewPanes>
    </Screen>
  );
}
