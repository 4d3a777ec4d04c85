import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { useIsWide } from "~/hooks/useIsWide";
import { Screen } from "~/layout/Screen";
import { COLUMN_WIDTH } from "~/theme/metrics";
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
  const isWide = useIsWide();
  const form = useAlertForm(mode, draft);
  const paneStyle = [styles.pane, isWide && styles.widePane];

  return (
    <Screen
      title={t(`alerts.${mode}.title`)}
      layout="full"
      footer={
        <>
          {form.submitError && (
            <Notice tone="error" message={form.submitError} />
          )}
          <Button
            icon="bullhorn"
            label={t(`alerts.${mode}.submit`)}
            isBusy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.panes, isWide && styles.widePanes]}
      >
        <View style={paneStyle}>
          {notice && <Notice tone="info" message={notice} />}
          <AlertFields
            control={form.control}
            isCountryFixed={mode === "correction"}
          />
        </View>
        <View style={paneStyle}>
          <AlertPreview control={form.control} />
          <Notice
            tone="info"
            icon="account-multiple-outline"
            message={
              mode === "correction"
                ? t("alerts.correction.reach")
                : form.reachText
            }
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { gap: 16, padding: 16 },
  widePanes: {
    flexDirection: "row",
    justifyContent: "center",
    gap: 40,
    padding: 24,
  },
  pane: { gap: 16 },
  widePane: { flex: 1, maxWidth: COLUMN_WIDTH },
});
