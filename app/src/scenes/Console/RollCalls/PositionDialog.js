import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getInitials } from "~/components/Avatar";
import { Card } from "~/components/Card";
import { Dialog } from "~/components/Dialog";
import { Map } from "~/containers/Map/Map";
import { PositionDetails } from "~/containers/PositionDetails";
import { useVicinity } from "~/hooks/useVicinity";

/** The position that came with a person's answer. */
export function PositionDialog({ person, onDismiss }) {
  const { t } = useTranslation();
  const { userId, displayName, lat, lng, accuracyM } = person;
  const vicinity = useVicinity(person);
  const marker = {
    id: userId,
    lat,
    lng,
    accuracyM,
    name: displayName,
    label: getInitials(displayName),
    tone: "assistance",
  };

  return (
    <Dialog
      title={displayName}
      dismissLabel={t("common.close")}
      onDismiss={onDismiss}
    >
      <Card>
        <Map markers={[marker]} style={styles.map} />
        <PositionDetails position={person} vicinity={vicinity} />
      </Card>
    </Dialog>
  );
}

const styles = StyleSheet.create({ map: { height: 260 } });
