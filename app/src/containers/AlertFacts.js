import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { useNow } from "~/hooks/useNow";
import { useUser } from "~/hooks/useUser";
import { useFormat } from "~/i18n/useFormat";

/** Where an alert applies, who issued it, and when. */
export function AlertFacts({ alert }) {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useFormat();
  const publicationAge = formatAge(alert.publishedAt, useNow());
  const organisationName = useUser()?.organisation.name;
  const formatIfSet = (timestamp) => timestamp && formatDateTime(timestamp);

  const facts = [
    { name: "area", icon: "map-marker-radius-outline", value: alert.area },
    {
      name: "issuer",
      icon: "bullhorn-outline",
      value: alert.orgId
        ? organisationName
        : (alert.issuer ?? t("alerts.hostIssuer")),
    },
    {
      name: "published",
      icon: "clock-outline",
      value: formatDateTime(alert.publishedAt),
    },
    {
      name: "corrected",
      icon: "update",
      value: formatIfSet(alert.correctedAt),
    },
    alert.withdrawnAt
      ? {
          name: "withdrawn",
          icon: "cancel",
          value: formatDateTime(alert.withdrawnAt),
        }
      : {
          name: "expiry",
          icon: "calendar-clock-outline",
          value: formatIfSet(alert.expiresAt),
        },
  ];

  return (
    <Card>
      {facts
        .filter(({ value }) => value)
        .map(({ name, icon, value }) => (
          <ListRow
            key={name}
            icon={icon}
            title={value}
            subtitle={t(`alerts.facts.${name}`, { publicationAge })}
          />
        ))}
    </Card>
  );
}
