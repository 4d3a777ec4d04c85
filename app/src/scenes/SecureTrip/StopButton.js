import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";

export function StopButton({ isShared }) {
  const { t } = useTranslation();
  const { tracker, feedback, http } = useServices();

  const { run } = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: t("tracking.stop.title"),
      message: t(`tracking.stop.${isShared ? "shared" : "private"}`),
      confirmLabel: t("tracking.stop.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await tracker.stop();
    const isUnsent = isShared && !http.store.getState().isOnline;
    feedback.showMessage(
      t(`tracking.stop.${isUnsent ? "doneOffline" : "done"}`),
    );
  });

  return (
    <Button
      isDestructive
      variant="outlined"
      icon="stop-circle-outline"
      label={t("tracking.session.stop")}
      onPress={run}
    />
  );
}
