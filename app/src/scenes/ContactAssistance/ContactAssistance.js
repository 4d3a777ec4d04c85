import { isCaseRecent } from "@portolan/rules/assistance.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActionButton } from "~/components/ActionButton";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { CaseStatusCard } from "~/containers/CaseStatusCard";
import { NotificationNotice } from "~/containers/NotificationNotice";
import { OwnPosition } from "~/containers/OwnPosition";
import { useAssistancePhone } from "~/hooks/useAssistancePhone";
import { useCurrentCase, useLatestCase } from "~/hooks/useCurrentCase";
import { useNow } from "~/hooks/useNow";
import { usePositionStatus } from "~/hooks/usePositionStatus";
import { Screen } from "~/layout/Screen";
import { CallButton } from "./CallButton";
import { UnsentNotice } from "./UnsentNotice";

function getMessageHint(t, currentCase, positionStatus) {
  const count = currentCase?.unreadCount.traveller;
  if (count > 0) return t("assistance.unread", { count });
  if (currentCase) return t("assistance.contact.continue");
  return t(`assistance.contact.messageHint.${positionStatus}`);
}

function RecentCase() {
  const latestCase = useLatestCase();
  const now = useNow();
  if (!latestCase || !isCaseRecent(latestCase, now)) return null;
  return <CaseStatusCard assistCase={latestCase} />;
}

export function ContactAssistance() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assistancePhone = useAssistancePhone();
  const currentCase = useCurrentCase();
  const positionStatus = usePositionStatus();
  const isLocked = assistancePhone === null;

  return (
    <Screen title={t("assistance.contact.title")}>
      {isLocked ? (
        <ActionButton isLocked title={t("assistance.contact.call")} />
      ) : (
        <CallButton assistancePhone={assistancePhone} />
      )}
      <ActionButton
        tone="message"
        icon="message-text"
        title={t("assistance.contact.message")}
        subtitle={getMessageHint(t, currentCase, positionStatus)}
        isLocked={isLocked}
        onPress={() => navigation.navigate("AssistanceConversation")}
      />
      <UnsentNotice />
      <RecentCase />
      <Card>
        <ListRow
          icon="phone-alert"
          title={t("assistance.card.title")}
          subtitle={t("assistance.card.hint")}
          onPress={() => navigation.navigate("EmergencyCard")}
        />
      </Card>
      {currentCase && (
        <NotificationNotice message={t("assistance.contact.noNotifications")} />
      )}
      <OwnPosition hasMap deniedMessage={t("assistance.contact.noLocation")} />
      <Card>
        <ListRow
          icon="history"
          title={t("assistance.past.title")}
          onPress={() => navigation.navigate("PastCases")}
        />
      </Card>
    </Screen>
  );
}
