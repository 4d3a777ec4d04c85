import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "./useServices";

/**
 * Asks before the user leaves a stack screen that has unsaved changes.
 * @returns {() => void} call it after saving, to leave without the question
 */
export function useDiscardGuard(hasChanges) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await feedback.confirm({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function releaseGuard() {
    isReleased.current = true;
  };
}
