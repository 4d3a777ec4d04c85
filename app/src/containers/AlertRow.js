import { localizeAlert } from "@portolan/rules/alerts.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AlertSeverityTile } from "~/components/AlertSeverity";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useNow } from "~/hooks/useNow";
import { useStoredValue } from "~/hooks/useStoredValue";
import { useFormat } from "~/i18n/useFormat";
import { isAlertUnread, READ_MARKS_KEY } from "~/stores/alerts/readMarks";
import { defineStyles } from "~/theme/defineStyles";

/** An alert in a reader's list. It opens the alert, and has a dot until then. */
export function AlertRow({ alert }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [readMarks] = useStoredValue(READ_MARKS_KEY);
  const { title, area } = localizeAlert(alert, i18n.language);
  const subtitle = [
    t(`alerts.severity.${alert.severity}`),
    t(`alerts.category.${alert.category}`),
    useFormat().formatAge(alert.publishedAt, useNow()),
  ].join(" · ");
  const unreadMark = (
    <View
      role="img"
      aria-label={t("alerts.unread")}
      style={styles.unreadMark}
    />
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      maxLines={3}
      leading={<AlertSeverityTile severity={alert.severity} />}
      trailing={isAlertUnread(alert, readMarks) ? unreadMark : undefined}
      testID="alert-row"
      onPress={() => navigation.navigate("AlertDetail", { id: alert.id })}
    >
      {area && (
        <Text variant="caption" numberOfLines={1}>
          {area}
        </Text>
      )}
    </ListRow>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  unreadMark: {
    width: 10,
    height: 10,
    marginHorizontal: 7,
    borderRadius: 5,
    backgroundColor: colors.link,
  },
}));
