import { SECOND_MS } from "@portolan/rules/durations.js";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { Spinner } from "~/components/Spinner";
import { TrackingHistoryLinks } from "~/containers/TrackingHistoryLinks";
import { TrackingStopNotice } from "~/containers/TrackingStopNotice";
import { useForegroundPolling } from "~/hooks/useForegroundPolling";
import { useServices } from "~/hooks/useServices";
import { useTracking } from "~/hooks/useTracking";
import { useUser } from "~/hooks/useUser";
import { Screen } from "~/layout/Screen";
import { RunningSession } from "./RunningSession";
import { SessionSetup } from "./SessionSetup";

// Android's quick settings switch location and battery saver with no event.
const DEVICE_POLL_INTERVAL_MS = 3 * SECOND_MS;

function Unavailable({ children, ...emptyState }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("tracking.title")}>
      {children}
      <EmptyState {...emptyState} />
      <TrackingHistoryLinks />
    </Screen>
  );
}

function SecureTripOnPhone() {
  const { t } = useTranslation();
  const user = useUser();
  const { isLoaded, device, activeSession } = useTracking();
  useForegroundPolling(
    useServices().tracker.refreshDevice,
    DEVICE_POLL_INTERVAL_MS,
  );

  if (!isLoaded || !device) {
    return (
      <Screen title={t("tracking.title")}>
        <Spinner />
      </Screen>
    );
  }
  if (activeSession)
    return <RunningSession trackingSession={activeSession} device={device} />;
  if (user.features.secureTrip)
    return <SessionSetup user={user} device={device} />;
  return (
    <Unavailable
      icon="lock"
      title={t("tracking.locked.title")}
      message={t("tracking.locked.message", {
        organisation: user.organisation.name,
      })}
    >
      <TrackingStopNotice />
    </Unavailable>
  );
}

export function SecureTrip() {
  const { t } = useTranslation();
  const { tracker } = useServices();
  return tracker ? (
    <SecureTripOnPhone />
  ) : (
    <Unavailable
      icon="cellphone-marker"
      title={t("tracking.phoneOnly.title")}
      message={t("tracking.phoneOnly.message")}
    />
  );
}
