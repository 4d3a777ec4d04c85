import { MINUTE_MS } from "@portolan/rules/durations.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "~/components/Text";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";

export function DayLine({ time }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const day = formatDay(time);
  const today = formatDay(useNow(MINUTE_MS));
  return (
    <Text variant="label" color="muted" style={[styles.line, styles.day]}>
      {day === today ? t("assistance.conversation.today") : day}
    </Text>
  );
}

export function EventLine({ event: { type, operatorName, createdAt } }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const name = operatorName ?? t("assistance.formerOperator");
  return (
    <Text variant="caption" style={styles.line}>
      {t(`assistance.events.${type}`, { name })} · {formatTime(createdAt)}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 24, paddingBottom: 10, textAlign: "center" },
  day: { paddingTop: 12 },
});
