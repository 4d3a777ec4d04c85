import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Badge } from "~/components/Badge";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { Row } from "~/components/Row";
import { SectionTitle } from "~/components/SectionTitle";
import { useAction } from "~/hooks/useAction";
import { useCameraPermission } from "~/hooks/useCameraPermission";
import { usePosition } from "~/hooks/usePosition";
import { useServices } from "~/hooks/useServices";
import { useSettingsAction } from "~/hooks/useSettingsAction";
import { useUser } from "~/hooks/useUser";

const BADGE_BY_STATUS = {
  granted: { tone: "success", icon: "check" },
  undetermined: { tone: "neutral", icon: "help" },
  denied: { tone: "warning", icon: "close" },
  disabled: { tone: "warning", icon: "power" },
  approximate: { tone: "warning", icon: "blur" },
};

/** One permission. Unless it is granted, a press prompts for it or opens the settings. */
function PermissionRow({ name, icon, status = "undetermined", onRequest }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const settingsAction = useSettingsAction()(
    status === "disabled" ? "location" : "app",
  );
  const request = useAction(onRequest);

  function fixPermission() {
    if (status === "undetermined") request.run();
    else if (settingsAction) settingsAction.onPress();
    else feedback.showMessage(t("common.location.browserHelp"));
  }

  return (
    <ListRow
      icon={icon}
      title={t(`settings.permissions.${name}`)}
      subtitle={t(`settings.permissions.${name}Purpose`)}
      onPress={status === "granted" ? undefined : fixPermission}
    >
      <Row style={styles.status}>
        <Badge
          label={t(`settings.permissions.status.${status}`)}
          {...BADGE_BY_STATUS[status]}
        />
      </Row>
    </ListRow>
  );
}

function getLocationStatus({ status, isEnabled, isPrecise }) {
  if (!isEnabled) return "disabled";
  if (status !== "granted") return status;
  return isPrecise ? "granted" : "approximate";
}

function BackgroundLocationRow() {
  const {
    platform: { backgroundLocation },
    position,
    tracker,
  } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ["backgroundLocationPermission"],
    queryFn: backgroundLocation.getPermission,
    staleTime: 0,
  });

  async function requestPermissions() {
    const { status } = await position.requestPermission();
    if (status === "granted") await tracker.requestBackgroundPermission();
    refetch();
  }

  return (
    <PermissionRow
      name="background"
      icon="map-marker-path"
      status={data?.status}
      onRequest={requestPermissions}
    />
  );
}

export function Permissions() {
  const { t } = useTranslation();
  const { platform, position, notifications } = useServices();
  const { features } = useUser();
  const location = usePosition().permission;
  const notification = useStore(notifications.store).permission;
  const camera = useCameraPermission();

  return (
    <>
      <SectionTitle title={t("settings.permissions.title")} />
      <Card>
        {location && (
          <PermissionRow
            name="location"
            icon="map-marker-outline"
            status={getLocationStatus(location)}
            onRequest={position.requestPermission}
          />
        )}
        {platform.backgroundLocation && features.secureTrip && (
          <BackgroundLocationRow />
        )}
        <PermissionRow
          name="notifications"
          icon="bell-outline"
          status={notification?.status}
          onRequest={notifications.requestPermission}
        />
        {platform.documentKeychain && (
          <PermissionRow
            name="camera"
            icon="camera-outline"
            status={camera.permission?.status}
            onRequest={camera.requestPermission}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ status: { marginTop: 6 } });
