import { ANSWER_STATUSES } from "@portolan/rules/rollCalls.js";
import { useTranslation } from "react-i18next";
import { Avatar } from "~/components/Avatar";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { ListRow } from "~/components/ListRow";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { AnswerForm } from "~/containers/RollCall/AnswerForm";
import { Screen } from "~/layout/Screen";
import { LinkHelpActions } from "./LinkHelpActions";
import { useRollCallLink } from "./useRollCallLink";

function LinkContent({ token, status }) {
  const { t } = useTranslation();
  const { query, sendAnswer } = useRollCallLink(token);
  const link = query.data;

  if (["not_found", "invalid"].includes(query.error?.code)) {
    return (
      <EmptyState
        icon="link-variant-off"
        title={t("rollCalls.link.expired.title")}
        message={t("rollCalls.link.expired.message")}
      />
    );
  }
  if (!link) return <QueryPlaceholder query={query} />;

  return (
    <>
      <Card>
        <ListRow
          title={link.displayName}
          subtitle={link.organisationName}
          leading={<Avatar name={link.displayName} />}
        />
      </Card>
      <AnswerForm
        rollCall={link.rollCall}
        proposedStatus={ANSWER_STATUSES.includes(status) ? status : undefined}
        helpActions={
          <LinkHelpActions
            link={link}
            onPosition={(position) => sendAnswer("need_help", position)}
          />
        }
        onAnswer={sendAnswer}
      />
    </>
  );
}

/** The page of a mail's link. Mail scanners open links, so only a press answers. */
export function RollCallLink({ navigation, route }) {
  const { t } = useTranslation();
  const { token, status } = route.params ?? {};
  return (
    <Screen title={t("rollCalls.detailTitle")}>
      <LinkContent key={`${token}/${status}`} token={token} status={status} />
      <Button
        variant="outlined"
        icon="phone-alert-outline"
        label={t("rollCalls.prompt.emergencyNumbers")}
        onPress={() => navigation.navigate("EmergencyCard")}
      />
    </Screen>
  );
}
