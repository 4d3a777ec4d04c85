import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";
import { useTracking } from "~/hooks/useTracking";

/** Says why a session stopped without the traveller asking, until it is closed. */
export function TrackingStopNotice() {
  const { t } = useTranslation();
  const { unreadStopReason } = useTracking();
  const dismissal = useAction(useServices().tracker.markStopRead);
  if (!unreadStopReason) return null;
  return (
    <Notice
      icon="shield-off-outline"
      title={t("tracking.stopped.title")}
      message={t(`tracking.stopped.${unreadStopReason}`)}
      action={{ label: t("common.close"), onPress: dismissal.run }}
    />
  );
}
