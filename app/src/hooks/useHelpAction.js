import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAssistancePhone } from "./useAssistancePhone";

/** The props of a button to Contact assistance, or to the emergency card when the plan has no assistance. */
export function useHelpAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAssistance = useAssistancePhone() !== null;
  return hasAssistance
    ? {
        icon: "lifebuoy",
        label: t("assistance.contact.title"),
        onPress: () => navigation.navigate("ContactAssistance"),
      }
    : {
        icon: "phone-alert",
        label: t("assistance.card.title"),
        onPress: () => navigation.navigate("EmergencyCard"),
      };
}
