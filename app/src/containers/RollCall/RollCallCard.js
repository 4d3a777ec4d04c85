import { getCountryName } from "@portolan/rules/countries/names.js";
import { getRollCallMessage } from "@portolan/rules/rollCalls.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { Text } from "~/components/Text";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";
import { defineStyles } from "~/theme/defineStyles";

const MAX_SHORT_MESSAGE_LENGTH = 300;
const COLLAPSED_LINE_COUNT = 4;

/** A long message starts collapsed, so that it does not push the answers out of view. */
function RollCallMessage({ text }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || text.length <= MAX_SHORT_MESSAGE_LENGTH)
    return <Text>{text}</Text>;
  return (
    <View>
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{text}</Text>
      <Button
        variant="text"
        label={t("common.seeAll")}
        style={styles.expandButton}
        onPress={() => setIsExpanded(true)}
      />
    </View>
  );
}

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
      <RollCallMessage text={getRollCallMessage(rollCall, i18n.language)} />
      {children}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  unanswered: { borderWidth: 2, borderColor: colors.link },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
  expandButton: { alignSelf: "flex-start", marginLeft: -9, marginBottom: -8 },
}));
