import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { RouteCard } from "~/containers/RouteCard";
import { TrackingHistoryLinks } from "~/containers/TrackingHistoryLinks";
import { useAction } from "~/hooks/useAction";
import { useHelpAction } from "~/hooks/useHelpAction";
import { useLocalTrack } from "~/hooks/useLocalTrack";
import { useServices } from "~/hooks/useServices";
import { useTracking } from "~/hooks/useTracking";
import { Screen } from "~/layout/Screen";
import { BatteryNotice } from "./BatteryNotice";
import { DeviceAdvice } from "./DeviceAdvice";
import { HealthCard } from "./HealthCard";
import { IntervalField } from "./IntervalField";
import { SessionStats } from "./SessionStats";
import { ShareNotice } from "./ShareNotice";
import { StopButton } from "./StopButton";

export function RunningSession({ trackingSession, device }) {
  const { t } = useTranslation();
  const helpAction = useHelpAction();
  const { appearance } = useTracking();
  const track = useLocalTrack(trackingSession);
  const intervalChange = useAction(useServices().tracker.changeInterval);
  const { startedAt, sharedAt, lastFix, chosenIntervalMin, isIntervalForced } =
    trackingSession;
  const name = t("common.you");
  const marker = { id: "you", name, label: name, tone: appearance?.tone };

  return (
    <Screen
      title={t("tracking.title")}
      footer={<StopButton isShared={sharedAt !== null} />}
    >
      <HealthCard startedAt={startedAt} />
      <Button tone="assistance" {...helpAction} />
      {sharedAt === null && <ShareNotice />}
      {isIntervalForced && <BatteryNotice isLow />}
      <DeviceAdvice device={device} />
      <SessionStats
        trackingSession={trackingSession}
        batteryPct={device.batteryPct}
      />
      <RouteCard
        track={track}
        markers={lastFix ? [{ ...lastFix, ...marker }] : []}
        emptyTitle={t("assistance.position.locating")}
        isInteractive={false}
      />
      {!isIntervalForced && <BatteryNotice />}
      <IntervalField
        value={chosenIntervalMin}
        isForced={isIntervalForced}
        onChange={intervalChange.run}
      />
      <TrackingHistoryLinks />
    </Screen>
  );
}
