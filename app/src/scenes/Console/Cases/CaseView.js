import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Conversation } from "~/containers/Conversation/Conversation";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useIsKeyboardVisible } from "~/hooks/useIsKeyboardVisible";
import { useServices } from "~/hooks/useServices";
import { defineStyles } from "~/theme/defineStyles";
import { CaseToolbar } from "./CaseToolbar";
import { OperatorComposer } from "./OperatorComposer";
import { PaneTabs } from "./PaneTabs";
import { TravellerDetails } from "./TravellerDetails";

const THREE_PANE_BREAKPOINT = 1200;

/** A case's conversation and details: side by side when they fit, else one at a time. */
export function CaseView({ caseId, caseQuery }) {
  const styles = useStyles();
  const { assistance } = useServices();
  const messagesQuery = useApiQuery(assistance.getMessagesQuery(caseId));
  const notes = useApiQuery(assistance.getNotesQuery(caseId)).data?.items;
  const hasBothPanes = useWindowDimensions().width >= THREE_PANE_BREAKPOINT;
  const isKeyboardVisible = useIsKeyboardVisible();
  const [pane, setPane] = useState("messages");
  const [lastSeenMessageId, setLastSeenMessageId] = useState(null);

  if (!caseQuery.data) return <QueryPlaceholder query={caseQuery} />;
  if (!messagesQuery.data) return <QueryPlaceholder query={messagesQuery} />;

  const assistCase = caseQuery.data;
  const messages = messagesQuery.data.items;
  const areMessagesShown = hasBothPanes || pane === "messages";
  if (areMessagesShown && lastSeenMessageId !== messages.at(-1).id) {
    setLastSeenMessageId(messages.at(-1).id);
  }
  const details = (
    <TravellerDetails assistCase={assistCase} messages={messages} />
  );

  return (
    <View style={styles.panes}>
      <View style={styles.mainPane}>
        <View style={[styles.header, isKeyboardVisible && styles.collapsed]}>
          <CaseToolbar
            assistCase={assistCase}
            lastSeenMessageId={lastSeenMessageId}
          />
          {!hasBothPanes && (
            <PaneTabs
              unreadCount={assistCase.unreadCount.operator}
              value={pane}
              onChange={setPane}
            />
          )}
        </View>
        {areMessagesShown ? (
          <>
            <Conversation
              viewerRole="operator"
              assistCase={assistCase}
              messages={messages}
              notes={notes}
            />
            <OperatorComposer assistCase={assistCase} />
          </>
        ) : (
          details
        )}
      </View>
      {hasBothPanes && <View style={styles.sidePane}>{details}</View>}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  mainPane: { flex: 1 },
  sidePane: {
    width: 360,
    borderLeftColor: colors.hairline,
    borderLeftWidth: 1,
  },
  header: {
    backgroundColor: colors.card,
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
  },
  // Not `display: none`, which would also hide the toolbar's open dialog.
  collapsed: { height: 0, overflow: "hidden" },
}));
