import { getCountryName } from "@portolan/rules/countries/names.js";
import { getRollCallMessage } from "@portolan/rules/rollCalls.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { Text } from "~/components/Text";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";
import { defineStyles } from "~/theme/defineStyles";

/** The question of a roll call; `children` answer it. */
export function RollCallCard({ rollCall, children }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const origin = t("rollCalls.prompt.origin", {
    country: getCountryName(rollCall.country, i18n.language),
    age: useFormat().formatAge(rollCall.startedAt, useNow()),
  });

  return (
    <Card isPadded style={rollCall.status === "waiting" && styles.unanswered}>
      <View style={styles.header}>
        <IconTile icon="account-check" tone="primary" />
        <View style={styles.titles}>
          <Text variant="heading" role="heading" aria-level={2}>
            {t("rollCalls.prompt.question")}
          </Text>
          <Text variant="caption">{origin}</Text>
        </View>
      </View>
      <Text>{getRollCallMessage(rollCall, i18n.language)}</Text>
      {children}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  unanswered: { borderWidth: 2, borderColor: colors.link },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
}));
