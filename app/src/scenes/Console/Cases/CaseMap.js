import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getInitials } from "~/components/Avatar";
import { Map } from "~/containers/Map/Map";
import { useFormat } from "~/i18n/useFormat";

/** The traveller's newest position, joined to those shared before it. */
export function CaseMap({ assistCase, messages }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { id, lat, lng, accuracyM, recordedAt, traveller } = assistCase;

  const lines = useMemo(() => {
    const positions = messages
      .filter((message) => message.lat !== null)
      .sort((a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt));
    return [{ id: "shared", positions, tone: "stale", isDashed: true }];
  }, [messages]);

  const earlierMarkers = lines[0].positions
    .filter((position) => position.lat !== lat || position.lng !== lng)
    .map((position) => ({
      id: position.id,
      lat: position.lat,
      lng: position.lng,
      name: t("assistance.position.earlier", {
        time: formatDateTime(position.recordedAt),
      }),
      icon: "history",
      tone: "stale",
      isPassive: true,
    }));
  const newestMarker = {
    id,
    lat,
    lng,
    accuracyM,
    name: traveller.displayName,
    label: getInitials(traveller.displayName),
    tone: "assistance",
  };

  return (
    <Map
      markers={[...earlierMarkers, newestMarker]}
      lines={earlierMarkers.length > 0 ? lines : undefined}
      fitKey={recordedAt}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 260 } });
