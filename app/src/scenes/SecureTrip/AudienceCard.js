import { RETENTION_DAYS } from "@portolan/rules/tracking.js";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";

/** Who will see the position, and for how long. */
export function AudienceCard({ user }) {
  const { t } = useTranslation();
  const isShared = user.features.tracking;
  const keyPrefix = `tracking.setup.${isShared ? "shared" : "private"}`;
  const values = { organisation: user.organisation.name, days: RETENTION_DAYS };
  const rows = [
    { name: "who", icon: isShared ? "shield-account" : "eye-off" },
    { name: "duration", icon: "timer-outline" },
  ];
  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t(`${keyPrefix}.title`)}
      </Text>
      <Card>
        {rows.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="live" />}
            title={t(`${keyPrefix}.${name}.title`)}
            subtitle={t(`${keyPrefix}.${name}.message`, values)}
          />
        ))}
      </Card>
    </>
  );
}
