import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { useConfirmedAction } from "~/hooks/useConfirmedAction";
import { useServices } from "~/hooks/useServices";

export function StopButton({ isShared }) {
  const { t } = useTranslation();
  const { tracker, feedback, http } = useServices();

  const question = {
    title: t("tracking.stop.title"),
    message: t(`tracking.stop.${isShared ? "shared" : "private"}`),
    confirmLabel: t("tracking.stop.confirm"),
  };
  const { run } = useConfirmedAction(question, async () => {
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
