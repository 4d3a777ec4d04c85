import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";

export function TrackingHistoryLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="eye-outline"
        title={t("tracking.openings.title")}
        onPress={() => navigation.navigate("TrackOpenings")}
      />
      <ListRow
        icon="history"
        title={t("tracking.history.title")}
        onPress={() => navigation.navigate("PastSessions")}
      />
    </Card>
  );
}
