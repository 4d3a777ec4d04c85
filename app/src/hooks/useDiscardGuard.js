import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "./useServices";

/**
 * Asks before the user leaves a stack screen, or closes its browser tab, with unsaved changes.
 * @returns {() => void} call it after saving, to leave without the question
 */
export function useDiscardGuard(hasChanges) {
  const { t } = useTranslation();
  const { feedback, platform } = useServices();
  const navigation = useNavigation();
  const isReleased = useRef(false);

  // A covered form must not delay a `tel:` link, which browsers treat as an unload.
  const isUnloadGuarded = useIsFocused() && hasChanges;
  useEffect(() => {
    if (isUnloadGuarded) return platform.preventUnload?.();
  }, [isUnloadGuarded, platform]);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await feedback.confirm({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        dismissLabel: t("common.discard.dismiss"),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function releaseGuard() {
    isReleased.current = true;
  };
}
