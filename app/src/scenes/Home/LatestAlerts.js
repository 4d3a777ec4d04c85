import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SectionTitle } from "~/components/SectionTitle";
import { NewestAlertsCard } from "~/containers/NewestAlertsCard";

/** Home's section of the current country's newest alerts. */
export function LatestAlerts({ country }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle
        title={t("alerts.latest")}
        action={{
          label: t("common.seeAll"),
          onPress: () => navigation.navigate("Alerts", { country }),
        }}
      />
      <NewestAlertsCard country={country} />
    </>
  );
}
