import { getLocalDate } from "@portolan/rules/calendarDates.js";
import { getExpiry } from "@portolan/rules/documents.js";
import { MINUTE_MS } from "@portolan/rules/durations.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "~/components/Badge";
import { Row } from "~/components/Row";
import { Text } from "~/components/Text";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";

const BADGE_BY_STATUS = {
  expiring: { tone: "warning", icon: "clock-alert-outline" },
  expired: { tone: "assistance", icon: "alert-circle-outline" },
};

/** A badge when the document is expiring or expired, else a plain line. */
export function ExpiryStatus({ document }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { status, daysLeft } = getExpiry(
    document,
    getLocalDate(useNow(MINUTE_MS)),
  );
  const label = t(`documents.expiry.${daysLeft === 0 ? "today" : status}`, {
    count: daysLeft ?? undefined,
    date: document.expiryDate && formatDate(document.expiryDate),
  });
  const badge = BADGE_BY_STATUS[status];

  return (
    <Row style={styles.row}>
      {badge ? (
        <Badge label={label} {...badge} />
      ) : (
        <Text variant="caption">{label}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: 4 } });
