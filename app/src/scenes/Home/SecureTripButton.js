import { MINUTE_MS } from "@portolan/rules/durations.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActionButton } from "~/components/ActionButton";
import { TrackingStopNotice } from "~/containers/TrackingStopNotice";
import { useNow } from "~/hooks/useNow";
import { useServices } from "~/hooks/useServices";
import { useTracking } from "~/hooks/useTracking";
import { useUser } from "~/hooks/useUser";
import { useFormat } from "~/i18n/useFormat";

function OpenButton(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const features = useUser()?.features;
  return (
    <ActionButton
      title={t("tracking.title")}
      subtitle={t(
        `tracking.button.${features?.tracking ? "shared" : "private"}`,
      )}
      icon="shield-outline"
      tone="live"
      isLocked={!features?.secureTrip}
      onPress={() => navigation.navigate("SecureTrip")}
      {...props}
    />
  );
}

function SessionButton() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { activeSession, health, appearance } = useTracking();
  const now = useNow();
  if (!activeSession) return <OpenButton />;

  const elapsedMs = now - new Date(activeSession.startedAt);
  const status = t(`tracking.health.${health}.title`);
  return (
    <OpenButton
      {...appearance}
      title={t("tracking.running")}
      subtitle={
        elapsedMs < MINUTE_MS
          ? status
          : `${formatDuration(elapsedMs)} · ${status}`
      }
    />
  );
}

/** Opens Secure my trip. During a session it is the banner that tells its health. */
export function SecureTripButton() {
  const { t } = useTranslation();
  const { tracker } = useServices();
  if (!tracker) return <OpenButton subtitle={t("tracking.button.phoneOnly")} />;
  return (
    <>
      <SessionButton />
      <TrackingStopNotice />
    </>
  );
}
