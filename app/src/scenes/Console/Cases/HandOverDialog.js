import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "~/components/Avatar";
import { Card } from "~/components/Card";
import { Dialog } from "~/components/Dialog";
import { ListRow } from "~/components/ListRow";
import { Notice } from "~/components/Notice";
import { QueryPlaceholder } from "~/components/QueryPlaceholder";
import { Text } from "~/components/Text";
import { useAction } from "~/hooks/useAction";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useServices } from "~/hooks/useServices";
import { useUser } from "~/hooks/useUser";
import { useFormat } from "~/i18n/useFormat";
import { OPERATORS_QUERY } from "~/stores/assistance/caseQueries";
import { useCaseRequest } from "./useCaseRequest";

function ColleagueList({ onSelect }) {
  const { t } = useTranslation();
  const query = useApiQuery(OPERATORS_QUERY);
  const userId = useUser()?.id;
  if (!query.data) return <QueryPlaceholder query={query} />;

  const colleagues = query.data.items.filter(({ id }) => id !== userId);
  if (colleagues.length === 0)
    return <Text>{t("assistance.handOver.nobody")}</Text>;
  return (
    <>
      <Text color="muted">{t("assistance.handOver.hint")}</Text>
      <Card>
        {colleagues.map(({ id, displayName, locale, caseCount }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={[
              t("assistance.handOver.caseCount", { count: caseCount }),
              t(`assistance.details.speaks.${locale}`),
            ].join(" · ")}
            onPress={() => onSelect(id)}
          />
        ))}
      </Card>
    </>
  );
}

export function HandOverDialog({ caseId, onDismiss }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { feedback } = useServices();
  const postToCase = useCaseRequest(caseId);
  const [error, setError] = useState(null);

  const handOver = useAction(async (assignedTo) => {
    const updatedCase = await postToCase("assign", { assignedTo });
    onDismiss();
    if (!updatedCase) return;
    feedback.showMessage(
      t("assistance.handOver.done", { name: updatedCase.assigneeName }),
    );
  }, setError);

  return (
    <Dialog title={t("assistance.handOver.title")} onDismiss={onDismiss}>
      {error && <Notice tone="error" message={formatError(error)} />}
      <ColleagueList onSelect={handOver.run} />
    </Dialog>
  );
}
