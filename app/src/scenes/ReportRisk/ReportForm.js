import {
  REPORT_CATEGORIES,
  REPORT_SEVERITIES,
} from "@portolan/rules/reports.js";
import { reportFormSchema } from "@portolan/rules/schemas/reports.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { ChipGroup } from "~/components/ChipGroup";
import { FormField } from "~/components/FormField";
import { IconButton } from "~/components/IconButton";
import { Notice } from "~/components/Notice";
import { ICON_BY_REPORT_CATEGORY } from "~/components/ReportBadges";
import { SegmentedControl } from "~/components/SegmentedControl";
import { Text } from "~/components/Text";
import { TextField } from "~/components/TextField";
import { useDraftPosition } from "~/hooks/useDraftPosition";
import { Screen } from "~/layout/Screen";
import { MAX_BAR_FONT_SCALE } from "~/theme/metrics";
import { PhotoField } from "./PhotoField";
import { PositionField } from "./PositionField";
import { UrgencyNotice } from "./UrgencyNotice";
import { usePhotoPicker } from "./usePhotoPicker";
import { useReportForm } from "./useReportForm";

/** Names the invalid fields beside the button, since they may be scrolled out of view. */
function SubmitProblem({ form }) {
  const { t } = useTranslation();
  const fields = Object.keys(reportFormSchema.shape)
    .filter((name) => form.formState.errors[name])
    .map((name) => t(`reports.form.fieldNames.${name}`))
    .join(", ");

  if (form.submitError)
    return <Notice tone="error" message={form.submitError} />;
  if (!fields) return null;
  return (
    <Text
      variant="label"
      color="error"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {t("reports.form.missing", { fields })}
    </Text>
  );
}

export function ReportForm({ isCorrection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position, isLocating } = useDraftPosition();
  const photoPicker = usePhotoPicker();
  const { form, hasContent, submitReport, clearDraft } =
    useReportForm(position);

  return (
    <Screen
      title={t("reports.form.title")}
      actions={
        <IconButton
          icon="history"
          tone="header"
          label={t("reports.mine.title")}
          onPress={() => navigation.navigate("MyReports", {}, { pop: true })}
        />
      }
      footer={
        <>
          <SubmitProblem form={form} />
          <Button
            label={t("reports.form.submit")}
            isBusy={form.isBusy}
            disabled={photoPicker.isBusy}
            onPress={submitReport}
          />
        </>
      }
    >
      {isCorrection && (
        <Notice tone="info" message={t("reports.form.correcting")} />
      )}
      <FormField
        control={form.control}
        name="category"
        label={t("reports.form.category")}
        input={ChipGroup}
        options={REPORT_CATEGORIES.map((value) => ({
          value,
          label: t(`reports.category.${value}`),
          icon: ICON_BY_REPORT_CATEGORY[value],
        }))}
      />
      <FormField
        control={form.control}
        name="severity"
        label={t("reports.form.severity")}
        input={SegmentedControl}
        options={REPORT_SEVERITIES.map((value) => ({
          value,
          label: t(`reports.severity.${value}`),
        }))}
      />
      <UrgencyNotice control={form.control} />
      <TextField
        multiline
        control={form.control}
        name="description"
        label={t("reports.form.description")}
        placeholder={t("reports.form.descriptionPlaceholder")}
      />
      <PositionField
        position={position}
        isLocating={isLocating}
        error={form.formState.errors.position?.message}
      />
      <PhotoField picker={photoPicker} />
      {hasContent && (
        <Button
          isDestructive
          variant="text"
          label={t("reports.form.clear")}
          onPress={clearDraft}
        />
      )}
    </Screen>
  );
}
