import { useTranslation } from "react-i18next";
import { Notice } from "~/components/Notice";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";
import { useUser } from "~/hooks/useUser";

/** Offers to share a private session once the plan allows it. Only this tap starts sharing. */
export function ShareNotice() {
  const { t } = useTranslation();
  const user = useUser();
  const { run, isBusy } = useAction(useServices().tracker.share);
  if (!user?.features.tracking) return null;
  return (
    <Notice
      tone="info"
      icon="shield-account-outline"
      title={t("tracking.share.title")}
      message={t("tracking.share.message")}
      action={{ label: t("tracking.share.action"), isBusy, onPress: run }}
    />
  );
}
