import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActionButton } from "~/components/ActionButton";
import { Badge } from "~/components/Badge";
import { useIsLargeText } from "~/components/useIsLargeText";
import { CaseStatusCard } from "~/containers/CaseStatusCard";
import { useCurrentCase } from "~/hooks/useCurrentCase";
import { usePositionStatus } from "~/hooks/usePositionStatus";
import { useUser } from "~/hooks/useUser";

function getSubtitle(t, currentCase, hasPosition) {
  if (!currentCase) {
    return t(
      `assistance.contact.hint.${hasPosition ? "withPosition" : "withoutPosition"}`,
    );
  }
  const { status, assigneeName, unreadCount } = currentCase;
  return unreadCount.traveller > 0
    ? t("assistance.unread", { count: unreadCount.traveller })
    : t(`assistance.progress.${status}`, { name: assigneeName });
}

/** Opens Contact assistance, and gives the state of the current case. */
export function AssistanceButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = !useUser()?.features.assistance;
  const isLargeText = useIsLargeText();
  const hasPosition = usePositionStatus() === "current";
  const currentCase = useCurrentCase();
  const unreadCount = currentCase?.unreadCount.traveller;
  const hasBadge = unreadCount > 0 && !isLocked && !isLargeText;

  return (
    <>
      <ActionButton
        tone="assistance"
        icon="lifebuoy"
        title={t("assistance.contact.title")}
        subtitle={getSubtitle(t, currentCase, hasPosition)}
        isLocked={isLocked}
        trailing={
          hasBadge && (
            <Badge tone="error" icon="message-text" label={unreadCount} />
          )
        }
        onPress={() => navigation.navigate("ContactAssistance")}
      />
      {/* Operators can still reply in a case that predates the change of plan. */}
      {isLocked && currentCase && <CaseStatusCard assistCase={currentCase} />}
    </>
  );
}
