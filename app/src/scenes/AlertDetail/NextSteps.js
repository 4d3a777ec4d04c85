import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActionButton } from "~/components/ActionButton";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { CountryAdviceRow } from "~/containers/CountryAdviceRow";
import { useUser } from "~/hooks/useUser";

/** What a traveller can do about an alert in `country`. Shows nothing to other roles. */
export function NextSteps({ country }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (user?.role !== "traveller") return null;

  return (
    <>
      <SectionTitle title={t("alerts.nextSteps")} />
      {user.features.assistance && (
        <ActionButton
          tone="assistance"
          icon="lifebuoy"
          title={t("assistance.contact.title")}
          onPress={() => navigation.navigate("ContactAssistance")}
        />
      )}
      <Card>
        <ListRow
          icon="phone-alert"
          title={t("assistance.card.title")}
          subtitle={t("alerts.emergencyCardHint")}
          onPress={() => navigation.navigate("EmergencyCard")}
        />
        <CountryAdviceRow country={country} />
      </Card>
    </>
  );
}
