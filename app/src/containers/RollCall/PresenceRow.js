import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "~/components/Badge";
import { ListRow } from "~/components/ListRow";
import { Row } from "~/components/Row";
import { useNow } from "~/hooks/useNow";
import { useFormat } from "~/i18n/useFormat";

function BasisBadge({ person: { tracking, isArriving } }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const now = useNow();

  if (tracking) {
    const age = formatAge(tracking.recordedAt, now);
    return tracking.stale ? (
      <Badge
        tone="stale"
        icon="clock-alert-outline"
        label={t("rollCalls.basis.stale", { age })}
      />
    ) : (
      <Badge
        tone="success"
        icon="access-point"
        label={t("rollCalls.basis.tracking", { age })}
      />
    );
  }
  return isArriving ? (
    <Badge
      tone="info"
      icon="airplane-landing"
      label={t("rollCalls.basis.arriving")}
    />
  ) : (
    <Badge icon="bag-suitcase-outline" label={t("rollCalls.basis.leg")} />
  );
}

/** A person of a country's whereabouts: town, dates and basis. Other props go to ListRow. */
export function PresenceRow({ person, children, ...props }) {
  const { formatShortDate } = useFormat();
  const { displayName, town, startDate, endDate } = person;
  const dates =
    startDate && `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;

  return (
    <ListRow
      testID="presence-row"
      title={displayName}
      subtitle={[town, dates].filter(Boolean).join(" · ")}
      {...props}
    >
      {children}
      <Row style={styles.basis}>
        <BasisBadge person={person} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ basis: { marginTop: 4 } });
