import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Notice } from "~/components/Notice";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";
import { useSettingsAction } from "~/hooks/useSettingsAction";

/**
 * Says why there is no position and offers the fix. Shows nothing when location works.
 * @param {string} props.message what that means on this screen
 */
export function LocationNotice({ message }) {
  const { t } = useTranslation();
  const { position } = useServices();
  const getSettingsAction = useSettingsAction();
  const permissionRequest = useAction(position.requestPermission);
  const permission = useStore(position.store, (state) => state.permission);
  if (!permission) return null;

  const { status, canAskAgain, isEnabled } = permission;
  const isGranted = status === "granted";
  if (isGranted && isEnabled) return null;

  // `isEnabled` comes first, since iOS reports "denied" while location is off.
  const settingsAction = getSettingsAction(isEnabled ? "app" : "location");
  const notice = {
    icon: "map-marker-off-outline",
    title: t(`common.location.${isEnabled ? status : "disabled"}`),
    message,
  };

  // Browsers claim that they can ask again after a refusal, but never do.
  if (
    status === "undetermined" ||
    (!isGranted && canAskAgain && settingsAction)
  ) {
    const action = {
      label: t("common.location.allow"),
      onPress: permissionRequest.run,
    };
    return <Notice {...notice} action={action} />;
  }
  if (settingsAction) return <Notice {...notice} action={settingsAction} />;
  return (
    <Notice
      {...notice}
      message={`${message} ${t("common.location.browserHelp")}`}
    />
  );
}
