import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Notice } from "~/components/Notice";
import { useServices } from "~/hooks/useServices";
import { useSettingsAction } from "~/hooks/useSettingsAction";

/** A notice for each setting that weakens tracking without preventing it. */
export function DeviceAdvice({ device }) {
  const { t } = useTranslation();
  const { permission } = useStore(useServices().notifications.store);
  const getSettingsAction = useSettingsAction();
  const notices = [
    {
      name: "approximate",
      icon: "map-marker-radius-outline",
      page: "app",
      isShown:
        device.foregroundPermission.status === "granted" &&
        !device.isLocationPrecise,
    },
    {
      name: "batterySaver",
      icon: "leaf",
      page: "batterySaver",
      isShown: device.isBatterySaverOn,
    },
    {
      name: "notifications",
      icon: "bell-off-outline",
      page: "app",
      isShown: permission?.status === "denied",
    },
  ];

  return notices
    .filter((notice) => notice.isShown)
    .map(({ name, icon, page }) => (
      <Notice
        key={name}
        icon={icon}
        title={t(`tracking.advice.${name}.title`)}
        message={t(`tracking.advice.${name}.message`)}
        action={getSettingsAction(page)}
      />
    ));
}
