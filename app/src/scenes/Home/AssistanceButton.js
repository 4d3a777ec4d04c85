import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActionButton } from "~/components/ActionButton";
import { Badge } from "~/components/Badge";
import { useCurrentCase } from "~/hooks/useCurrentCase";
import { useUser } from "~/hooks/useUser";

function getSubtitle(t, currentCase) {
  if (!currentCase) return t("assistance.contact.hint");
  const { status, assigneeName, unreadCount } = currentCase;
  return unreadCount.traveller > 0
    ? t("assistance.unread", { count: unreadCount.traveller })
    : t(`assistance.progress.${status}`, { name: assigneeName });
}

/** Home's way to Contact assistance, with the state of the current case. */
export function AssistanceButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = !useUser()?.features.assistance;
  const currentCase = useCurrentCase();
  const unreadCount = currentCase?.unreadCount.traveller;

  return (
    <ActionButton
      tone="assistance"
      icon="lifebuoy"
      title={t("assistance.contact.title")}
      subtitle={getSubtitle(t, currentCase)}
      isLocked={isLocked}
      trailing={
        !isLocked &&
        unreadCount > 0 && (
          <Badge tone="error" icon="message-text" label={unreadCount} />
        )
      }
      onPress={() => navigation.navigate("ContactAssistance")}
    />
  );
}
