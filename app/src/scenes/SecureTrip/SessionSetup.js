import { isBatteryLow } from "@portolan/rules/tracking.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { TrackingHistoryLinks } from "~/containers/TrackingHistoryLinks";
import { TrackingStopNotice } from "~/containers/TrackingStopNotice";
import { useAction } from "~/hooks/useAction";
import { useServices } from "~/hooks/useServices";
import { useStoredValue } from "~/hooks/useStoredValue";
import { Screen } from "~/layout/Screen";
import { findBlocker } from "~/tracking/deviceState";
import { AudienceCard } from "./AudienceCard";
import { BatteryNotice } from "./BatteryNotice";
import { DeviceAdvice } from "./DeviceAdvice";
import { IntervalField } from "./IntervalField";
import { PermissionSteps } from "./PermissionSteps";

const DEFAULT_INTERVAL_MIN = 5;

export function SessionSetup({ user, device }) {
  const { t } = useTranslation();
  const { tracker, notifications, feedback } = useServices();
  const [intervalMin, setIntervalMin] = useStoredValue(
    "trackingIntervalMin",
    DEFAULT_INTERVAL_MIN,
  );
  const [isAskingPermissions, setIsAskingPermissions] = useState(false);
  const start = useAction(
    () => tracker.start(intervalMin),
    () => feedback.showMessage(t("tracking.setup.startFailed")),
  );

  function startOrAskPermissions() {
    const { permission } = notifications.store.getState();
    if (findBlocker(device) || permission?.status === "undetermined") {
      setIsAskingPermissions(true);
    } else {
      start.run();
    }
  }

  const startButton = (
    <Button
      tone="live"
      icon="shield-check"
      label={t("tracking.setup.start")}
      isBusy={start.isBusy}
      onPress={isAskingPermissions ? start.run : startOrAskPermissions}
    />
  );
  if (isAskingPermissions) {
    return (
      <PermissionSteps
        device={device}
        startButton={startButton}
        onBack={() => setIsAskingPermissions(false)}
      />
    );
  }

  const isLow = isBatteryLow(device.batteryPct);
  return (
    <Screen title={t("tracking.title")} footer={startButton}>
      <TrackingStopNotice />
      <AudienceCard user={user} />
      <BatteryNotice isLow={isLow} />
      <IntervalField
        value={intervalMin}
        isForced={isLow}
        onChange={setIntervalMin}
      />
      <DeviceAdvice device={device} />
      <TrackingHistoryLinks />
    </Screen>
  );
}
