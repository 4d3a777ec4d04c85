import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";

/**
 * Adds a position to a request for help. The location prompt comes after that
 * request, so that it never delays it.
 * @param {(position: object) => Promise<void>} props.onPosition
 */
export function SendPositionButton({ onPosition }) {
  const { t } = useTranslation();
  const { position, feedback } = useServices();
  const { run, isBusy } = useAction(async () => {
    await position.requestPermission();
    const currentPosition = await position.refresh();
    if (currentPosition) await onPosition(currentPosition);
    else feedback.showMessage(t("rollCalls.link.noPosition"));
  });

  return (
    <Button
      variant="outlined"
      icon="crosshairs-gps"
      label={t("rollCalls.link.sharePosition")}
      isBusy={isBusy}
      onPress={run}
    />
  );
}
