import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { EmptyState } from "~/components/EmptyState";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { AnswerForm } from "~/containers/RollCall/AnswerForm";
import { useOwnRollCalls } from "~/hooks/useOwnRollCalls";
import { useServices } from "~/hooks/useServices";
import { Screen } from "~/layout/Screen";

function HelpActions({ caseId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {caseId && (
        <Button
          tone="message"
          icon="message-text"
          label={t("rollCalls.prompt.writeToAssistance")}
          onPress={() =>
            navigation.navigate("AssistanceConversation", { id: caseId })
          }
        />
      )}
      <Button
        tone="assistance"
        icon="phone"
        label={t("rollCalls.prompt.emergencyNumbers")}
        onPress={() => navigation.navigate("EmergencyCard")}
      />
    </>
  );
}

export function MyRollCalls() {
  const { t } = useTranslation();
  const { sendAnswer } = useServices().rollCalls;
  const { rollCalls, query } = useOwnRollCalls();

  return (
    <Screen title={t("rollCalls.detailTitle")}>
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && rollCalls.length === 0 && (
        <EmptyState
          icon="account-check-outline"
          title={t("rollCalls.prompt.empty.title")}
          message={t("rollCalls.prompt.empty.message")}
        />
      )}
      {rollCalls.map((rollCall) => (
        <AnswerForm
          key={rollCall.id}
          rollCall={rollCall}
          helpActions={<HelpActions caseId={rollCall.caseId} />}
          onAnswer={(status) => sendAnswer(rollCall.id, status)}
        />
      ))}
    </Screen>
  );
}
