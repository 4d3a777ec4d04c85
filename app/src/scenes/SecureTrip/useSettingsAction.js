import { useTranslation } from "react-i18next";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";

/** Returns a function from a system settings page to the props of a button that opens it. */
export function useSettingsAction() {
  const { t } = useTranslation();
  const { run } = useAction(
    useServices().platform.backgroundLocation.openSettings,
  );
  return (page) => ({
    label: t("common.openSettings"),
    onPress: () => run(page),
  });
}
