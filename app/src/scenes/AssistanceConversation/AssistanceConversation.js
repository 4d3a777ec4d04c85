import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { EmptyState } from "~/components/EmptyState";
import { IconButton } from "~/components/IconButton";
import { Notice } from "~/components/Notice";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Conversation } from "~/containers/Conversation/Conversation";
import { useAssistancePhone } from "~/hooks/useAssistancePhone";
import { useCallAssistance } from "~/hooks/useCallAssistance";
import { usePosition } from "~/hooks/usePosition";
import { ScrollColumn } from "~/layout/Column";
import { Screen } from "~/layout/Screen";
import { ConversationNotice } from "./ConversationNotice";
import { TravellerComposer } from "./TravellerComposer";
import { useOwnConversation } from "./useOwnConversation";

function Introduction() {
  const { t } = useTranslation();
  const { position } = usePosition();
  const messageKey = position ? "withPosition" : "withoutPosition";
  return (
    <ScrollColumn>
      <EmptyState
        icon="message-text-outline"
        title={t("assistance.conversation.emptyTitle")}
        message={t(`assistance.conversation.${messageKey}`)}
      />
    </ScrollColumn>
  );
}

export function AssistanceConversation() {
  const { t } = useTranslation();
  const isInPlan = useAssistancePhone() !== null;
  const callAssistance = useCallAssistance();
  const { assistCase, messages, isSuperseded, pendingQuery, showCurrentCase } =
    useOwnConversation();

  function renderBody() {
    if (pendingQuery) return <QueryPlaceholder query={pendingQuery} />;
    if (messages.length === 0) return <Introduction />;
    return (
      <Conversation
        viewerRole="traveller"
        assistCase={assistCase}
        messages={messages}
      />
    );
  }

  function renderFooter() {
    if (!isInPlan) {
      return (
        <Notice
          tone="neutral"
          icon="lock"
          message={t("common.errors.not_in_plan")}
        />
      );
    }
    if (isSuperseded) {
      return (
        <Button
          label={t("assistance.conversation.showCurrent")}
          onPress={showCurrentCase}
        />
      );
    }
    return (
      <>
        <ConversationNotice assistCase={assistCase} messages={messages} />
        <TravellerComposer assistCase={assistCase} messages={messages} />
      </>
    );
  }

  return (
    <Screen
      layout="column"
      title={t("assistance.conversation.title")}
      actions={
        isInPlan && (
          <IconButton
            icon="phone"
            tone="header"
            label={t("assistance.contact.call")}
            onPress={callAssistance}
          />
        )
      }
      footer={renderFooter()}
    >
      {renderBody()}
    </Screen>
  );
}
