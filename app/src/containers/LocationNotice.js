import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Notice } from "~/components/Notice";
import { useServices } from "~/hooks/useServices";

/**
 * Says why there is no position and offers the fix. Shows nothing when location works.
 * @param {string} props.message what that means on this screen
 */
export function LocationNotice({ message }) {
  const { t } = useTranslation();
  const { position, platform } = useServices();
  const permission = useStore(position.store, (state) => state.permission);
  if (!permission) return null;

  const { status, canAskAgain, isEnabled } = permission;
  const isGranted = status === "granted";
  if (isGranted && isEnabled) return null;

  const { openSettings } = platform.links;
  const notice = {
    icon: "map-marker-off-outline",
    title: t(`common.location.${isGranted ? "disabled" : status}`),
    message,
  };

  // Browsers claim that they can ask again after a refusal, but never do.
  if (
    status === "undetermined" ||
    (!isGranted && canAskAgain && openSettings)
  ) {
    const action = {
      label: t("common.location.allow"),
      onPress: position.requestPermission,
    };
    return <Notice {...notice} action={action} />;
  }
  if (openSettings) {
    const action = {
      label: t("common.openSettings"),
      onPress: () => openSettings(),
    };
    return <Notice {...notice} action={action} />;
  }
  return (
    <Notice
      {...notice}
      message={`${message} ${t("common.location.browserHelp")}`}
    />
  );
}
