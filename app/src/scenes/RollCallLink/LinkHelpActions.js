import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { useAction } from "~/hooks/useAction";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { useServices } from "~/hooks/useServices";

/** The location prompt comes after the request for help, so that it never delays it. */
export function LinkHelpActions({
  link: { rollCall, assistancePhone },
  onPosition,
}) {
  const { t } = useTranslation();
  const { position, feedback } = useServices();
  const { dialNumber } = useDeviceActions();
  const shareAction = useAction(async () => {
    await position.requestPermission();
    const currentPosition = await position.refresh();
    if (currentPosition) await onPosition(currentPosition);
    else feedback.showMessage(t("rollCalls.link.noPosition"));
  });

  return (
    <>
      {!rollCall.hasPosition && (
        <Button
          icon="crosshairs-gps"
          label={t("rollCalls.link.sharePosition")}
          isBusy={shareAction.isBusy}
          onPress={shareAction.run}
        />
      )}
      {assistancePhone && (
        <Button
          tone="assistance"
          icon="phone"
          label={t("common.failure.callAssistance")}
          onPress={() => dialNumber(assistancePhone)}
        />
      )}
    </>
  );
}
