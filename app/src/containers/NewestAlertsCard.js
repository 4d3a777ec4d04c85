import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { Spinner } from "~/components/Spinner";
import { useCountryAlerts } from "~/hooks/useAlerts";
import { useConnection } from "~/hooks/useConnection";
import { AlertRow } from "./AlertRow";
import { LastUpdated } from "./LastUpdated";

const ALERT_COUNT = 3;

/**
 * A country's three newest alerts.
 * @param {import("react").ReactElement} [props.header] the card's first row
 */
export function NewestAlertsCard({ country, header }) {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const { data: alerts, fetchedAt, error, refetch } = useCountryAlerts(country);

  return (
    <>
      <Card>
        {header}
        {alerts?.slice(0, ALERT_COUNT).map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
        {alerts?.length === 0 && (
          <ListRow
            title={t("alerts.empty.title")}
            leading={<IconTile icon="bell-check-outline" tone="neutral" />}
          />
        )}
        {!alerts && !error && <Spinner />}
        {!alerts && error && (
          <ListRow
            title={t("alerts.notLoaded")}
            subtitle={t("common.retry")}
            leading={<IconTile icon="cloud-off-outline" tone="neutral" />}
            onPress={() => refetch()}
          />
        )}
      </Card>
      {alerts && (error || !isOnline) && <LastUpdated fetchedAt={fetchedAt} />}
    </>
  );
}
