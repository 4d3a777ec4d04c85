import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { Notice } from "~/components/Notice";
import { SectionTitle } from "~/components/SectionTitle";
import { Text } from "~/components/Text";
import { SheetText } from "~/containers/Sheets/SheetText";
import { useDebouncedValue } from "~/hooks/useDebouncedValue";
import { useIsWide } from "~/hooks/useIsWide";
import { ScrollColumn } from "~/layout/Column";
import { Screen } from "~/layout/Screen";
import { COLUMN_WIDTH } from "~/theme/metrics";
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
      <SectionTitle title={t("sheets.editor.preview")} />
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
  const isWide = useIsWide();
  const form = useSheetForm(sheet);
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const preview = <Preview control={form.control} />;

  return (
    <Screen
      layout="full"
      title={t(sheet ? "sheets.editor.editTitle" : "sheets.admin.add")}
      footer={
        <>
          {hasErrors && (
            <Notice
              tone="error"
              message={form.submitError ?? t("sheets.editor.incomplete")}
            />
          )}
          <Button
            label={t("sheets.editor.save")}
            isBusy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <View style={styles.panes}>
        <ScrollColumn style={styles.pane}>
          <AudienceFields control={form.control} />
          <TextFields form={form} />
          {!isWide && preview}
        </ScrollColumn>
        {isWide && (
          <ScrollColumn tabIndex={0} style={styles.pane}>
            {preview}
          </ScrollColumn>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", justifyContent: "center" },
  pane: { flex: 1, maxWidth: COLUMN_WIDTH },
});
