import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { SendPositionButton } from "~/containers/RollCall/SendPositionButton";
import { useDeviceActions } from "~/hooks/useDeviceActions";

export function LinkHelpActions({
  link: { rollCall, assistancePhone },
  onPosition,
}) {
  const { t } = useTranslation();
  const { dialNumber } = useDeviceActions();
  return (
    <>
      {!rollCall.hasPosition && <SendPositionButton onPosition={onPosition} />}
      {assistancePhone && (
        <Button
          tone="assistance"
          icon="phone"
          label={t("assistance.contact.call")}
          onPress={() => dialNumber(assistancePhone)}
        />
      )}
    </>
  );
}
