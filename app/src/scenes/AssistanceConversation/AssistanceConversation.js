import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { EmptyState } from "~/components/EmptyState";
import { IconButton } from "~/components/IconButton";
import { Notice } from "~/components/Notice";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Composer } from "~/containers/Conversation/Composer";
import { Conversation } from "~/containers/Conversation/Conversation";
import { useAssistancePhone } from "~/hooks/useAssistancePhone";
import { useCallAssistance } from "~/hooks/useCallAssistance";
import { useHelpAction } from "~/hooks/useHelpAction";
import { ScrollColumn } from "~/layout/Column";
import { Screen } from "~/layout/Screen";
import { Introduction } from "./Introduction";
import { Suggestions } from "./Suggestions";
import { useOwnConversation } from "./useOwnConversation";

function Placeholder({ conversation: { pendingQuery, sendText }, isLocked }) {
  const { t } = useTranslation();
  if (pendingQuery) return <QueryPlaceholder query={pendingQuery} />;
  if (!isLocked) return <Introduction onSend={sendText} />;
  return (
    <EmptyState
      icon="lock"
      title={t("assistance.locked.title")}
      message={t("assistance.locked.message")}
    />
  );
}

function Messages({ conversation, isLocked }) {
  const { t } = useTranslation();
  const { assistCase, messages, isSuperseded } = conversation;
  return (
    <Conversation
      viewerRole="traveller"
      assistCase={assistCase}
      messages={messages}
    >
      {isLocked && (
        <Notice
          tone="neutral"
          icon="lock"
          title={t("assistance.locked.title")}
          message={t("assistance.locked.message")}
        />
      )}
      {!isLocked && !isSuperseded && (
        <Suggestions assistCase={assistCase} messages={messages} />
      )}
    </Conversation>
  );
}

function Footer({ conversation, isLocked }) {
  const { t } = useTranslation();
  const helpAction = useHelpAction();
  const { isSuperseded, showCurrentCase, sendText } = conversation;

  if (isLocked) return <Button tone="assistance" {...helpAction} />;
  if (isSuperseded) {
    return (
      <Button
        label={t("assistance.conversation.showCurrent")}
        onPress={showCurrentCase}
      />
    );
  }
  return (
    <Composer
      draftKey="caseDraft"
      label={t("assistance.conversation.message")}
      onSend={sendText}
    />
  );
}

export function AssistanceConversation() {
  const { t } = useTranslation();
  const isLocked = useAssistancePhone() === null;
  const callAssistance = useCallAssistance();
  const conversation = useOwnConversation();

  return (
    <Screen
      layout="column"
      title={t("assistance.conversation.title")}
      actions={
        !isLocked && (
          <IconButton
            icon="phone"
            tone="header"
            label={t("assistance.contact.call")}
            onPress={callAssistance}
          />
        )
      }
      footer={<Footer conversation={conversation} isLocked={isLocked} />}
    >
      {conversation.messages.length > 0 ? (
        <Messages conversation={conversation} isLocked={isLocked} />
      ) : (
        <ScrollColumn>
          <Placeholder conversation={conversation} isLocked={isLocked} />
        </ScrollColumn>
      )}
    </Screen>
  );
}
