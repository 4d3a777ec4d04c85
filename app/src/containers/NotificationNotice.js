import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Notice } from "~/components/Notice";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";
import { useSettingsAction } from "~/hooks/useSettingsAction";

/**
 * Says when the system would show no notification, and offers the remedy.
 * @param {string} props.message what that means on this screen
 */
export function NotificationNotice({ message, style }) {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const getSettingsAction = useSettingsAction();
  const permissionRequest = useAction(notifications.requestPermission);
  const permission = useStore(notifications.store, (state) => state.permission);
  if (!permission || permission.status === "granted") return null;

  const action = permission.canAskAgain
    ? {
        label: t("alerts.notification.allow"),
        onPress: permissionRequest.run,
      }
    : getSettingsAction("app");
  return (
    <Notice
      icon="bell-off-outline"
      message={message}
      action={action}
      style={style}
    />
  );
}
