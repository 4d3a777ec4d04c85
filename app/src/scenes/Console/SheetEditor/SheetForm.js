import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { SectionTitle } from "~/components/SectionTitle";
import { SubmitButton } from "~/components/SubmitButton";
import { Text } from "~/components/Text";
import { SheetText } from "~/containers/Sheets/SheetText";
import { useDebouncedValue } from "~/hooks/useDebouncedValue";
import { PreviewPanes } from "~/layout/PreviewPanes";
import { Screen } from "~/layout/Screen";
import { AudienceFields } from "./AudienceFields";
import { TextFields } from "./TextFields";
import { useSheetForm } from "./useSheetForm";

function Preview({ control }) {
  const { t } = useTranslation();
  const sheet = useDebouncedValue(useWatch({ control }));
  const texts = [sheet, sheet.translation].filter(
    (text) => text?.title || text?.bodyMarkdown,
  );
  return (
    <>
      <SectionTitle title={t("common.preview")} />
      {texts.map(({ title, bodyMarkdown }, index) => (
        <SheetText key={index} title={title} bodyMarkdown={bodyMarkdown} />
      ))}
      {texts.length === 0 && (
        <Card isPadded>
          <Text color="muted">{t("sheets.editor.previewHint")}</Text>
        </Card>
      )}
    </>
  );
}

export function SheetForm({ sheet }) {
  const { t } = useTranslation();
  const form = useSheetForm(sheet);
  const preview = <Preview control={form.control} />;

  return (
    <Screen
      layout="full"
      title={t(sheet ? "sheets.editor.editTitle" : "sheets.admin.add")}
      footer={
        <SubmitButton
          form={form}
          label={t("sheets.editor.save")}
          hasErrorSummary
        />
      }
    >
      <PreviewPanes preview={preview}>
        <AudienceFields control={form.control} />
        <TextFields form={form} />
      </PreviewPanes>
    </Screen>
  );
}
