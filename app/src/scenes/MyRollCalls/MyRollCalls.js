import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/EmptyState";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { AnswerForm } from "~/containers/RollCall/AnswerForm";
import { useOwnRollCalls } from "~/hooks/useOwnRollCalls";
import { useServices } from "~/hooks/useServices";
import { Screen } from "~/layout/Screen";
import { HelpActions } from "./HelpActions";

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
          helpActions={<HelpActions rollCall={rollCall} />}
          onAnswer={(status) => sendAnswer(rollCall.id, status)}
        />
      ))}
    </Screen>
  );
}
