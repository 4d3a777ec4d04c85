import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SubmitButton } from "~/components/SubmitButton";
import { useIsWide } from "~/hooks/useIsWide";
import { ScrollColumn } from "~/layout/Column";
import { Screen } from "~/layout/Screen";
import { defineStyles } from "~/theme/defineStyles";
import { COLUMN_WIDTH, RADIUS } from "~/theme/metrics";
import { RecipientList } from "./RecipientList";
import { RollCallFields } from "./RollCallFields";
import { useRollCallForm } from "./useRollCallForm";

export function RollCallComposer({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { form, country, recipients } = useRollCallForm(route.params?.country);
  const { count } = recipients;
  const fields = <RollCallFields control={form.control} />;
  const submitButton = (
    <SubmitButton
      form={form}
      icon="send"
      label={
        count > 0
          ? t("rollCalls.composer.submit", { count })
          : t("rollCalls.composer.confirm")
      }
      disabled={count === 0}
    />
  );

  return (
    <Screen
      title={t("rollCalls.composer.title")}
      layout="full"
      footer={!isWide && submitButton}
    >
      <View style={styles.panes}>
        {/* Before the list, so that Tab reaches the button without crossing every row. */}
        {isWide && (
          <ScrollColumn style={styles.pane}>
            {fields}
            {submitButton}
          </ScrollColumn>
        )}
        <View style={[styles.pane, isWide && styles.card]}>
          <RecipientList
            country={country}
            recipients={recipients}
            header={!isWide && fields}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panes: {
    flex: 1,
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: 2 * COLUMN_WIDTH,
  },
  pane: { flex: 1 },
  card: {
    margin: 16,
    overflow: "hidden",
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
}));
