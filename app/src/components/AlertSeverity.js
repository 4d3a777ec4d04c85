import { IconTile } from "./IconTile";

export const ICON_BY_ALERT_SEVERITY = {
  1: "information",
  2: "alert-circle",
  3: "alert",
  4: "alert-octagon",
};

export function AlertSeverityTile({ severity }) {
  return (
    <IconTile
      icon={ICON_BY_ALERT_SEVERITY[severity]}
      tone={`severity${severity}`}
    />
  );
}
