import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { useIsWide } from "~/hooks/useIsWide";
import { ScrollColumn } from "~/layout/Column";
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
      <View style={styles.panes}>
        <ScrollColumn style={styles.pane}>
          {notice && <Notice tone="info" message={notice} />}
          <AlertFields
            control={form.control}
            isCountryFixed={mode === "correction"}
          />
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
  panes: {
    flex: 1,
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: 2 * COLUMN_WIDTH,
  },
  pane: { flex: 1 },
});
