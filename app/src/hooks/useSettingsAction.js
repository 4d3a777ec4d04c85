import { useTranslation } from "react-i18next";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

/**
 * Returns a function from a system settings page to the props of a button that
 * opens it, or to null on a platform that has no such pages.
 */
export function useSettingsAction() {
  const { t } = useTranslation();
  const { openSettings } = useServices().platform.links;
  const { run } = useAction(openSettings);
  return (page) =>
    openSettings && {
      label: t("common.openSettings"),
      onPress: () => run(page),
    };
}
