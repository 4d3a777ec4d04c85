import { LOW_BATTERY_INTERVAL_MIN } from "@portolan/rules/tracking.js";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";

export function BatteryNotice({ isLow }) {
  const { t } = useTranslation();
  return isLow ? (
    <Notice
      icon="battery-alert-variant-outline"
      title={t("tracking.lowBattery.title")}
      message={t("tracking.lowBattery.message", {
        intervalMin: LOW_BATTERY_INTERVAL_MIN,
      })}
    />
  ) : (
    <Notice
      icon="battery-charging-outline"
      message={t("tracking.batteryWarning")}
    />
  );
}
