import { useTranslation } from "react-i18next";
import { Badge } from "./Badge";
import { IconTile } from "./IconTile";

export const ICON_BY_ALERT_SEVERITY = {
  1: "information",
  2: "alert-circle",
  3: "alert",
  4: "alert-octagon",
};

const getAppearance = (severity) => ({
  icon: ICON_BY_ALERT_SEVERITY[severity],
  tone: `severity${severity}`,
});

export function AlertSeverityTile({ severity }) {
  return <IconTile {...getAppearance(severity)} />;
}

export function AlertSeverityBadge({ severity }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`alerts.severity.${severity}`)}
      {...getAppearance(severity)}
    />
  );
}
