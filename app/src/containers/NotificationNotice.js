import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Notice } from "~/components/Notice";
import { useServices } from "~/hooks/useServices";

/**
 * Says when the system would show no notification, and offers the remedy.
 * @param {string} props.message what that means on this screen
 */
export function NotificationNotice({ message }) {
  const { t } = useTranslation();
  const { notifications, platform } = useServices();
  const permission = useStore(notifications.store, (state) => state.permission);
  if (!permission || permission.status === "granted") return null;

  const action = permission.canAskAgain
    ? {
        label: t("alerts.notification.allow"),
        onPress: notifications.requestPermission,
      }
    : { label: t("common.openSettings"), onPress: platform.links.openSettings };
  return (
    <Notice
      icon="bell-off-outline"
      message={message}
      action={action.onPress && action}
    />
  );
}
